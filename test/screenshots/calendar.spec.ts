import { captureScreen, scrollToHeading } from '#test/support/browser/capture.ts';
import { getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('Race calendar, event and form', async ({ page }) => {
  await openPreviewAs(page, 'coach');
  await getButton(page, 'All events').click();
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'Calendar', 'past');
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await captureScreen(page, 'Calendar');

  await getButton(page, 'Add event').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'EventForm', 'invalid');
  await getButton(page, 'Back').click();

  await getButton(page, /Airfield Criterium/).click();
  await captureScreen(page, 'EventDetail', 'no-course');
  await getButton(page, 'Back').click();

  await getButton(page, /Ridgeway Road Race/).click();
  await captureScreen(page, 'EventDetail', 'coach');
  await scrollToHeading(page, 'Course');
  await captureScreen(page, 'EventDetail', 'course');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'EventDetail', 'menu');

  await getButton(page, /Edit event/).click();
  await getButton(page, /^Date:/).waitFor();
  await captureScreen(page, 'EventForm');
  await getButton(page, /^Start time:/).click();
  await page.getByLabel('time picker').fill('10:15');
  await getButton(page, 'Start time: 10:15').waitFor();
  await captureScreen(page, 'EventForm', 'time');
});
