import { captureScreen, getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('Race calendar, event and form', async ({ page }) => {
  const scrollToHeading = (name: string) =>
    page
      .getByRole('heading', { name, exact: true })
      .evaluate((element) => element.scrollIntoView());

  await openPreviewAs(page, 'coach');
  await page.getByText('days to go').waitFor();
  await scrollToHeading('Next race');
  await captureScreen(page, 'calendar-next-race');

  await getButton(page, 'All events').click();
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'calendar-past');
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await captureScreen(page, 'calendar-upcoming');

  await getButton(page, 'Add event').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'calendar-form-invalid');
  await getButton(page, 'Back').click();

  await getButton(page, /Airfield Criterium/).click();
  await captureScreen(page, 'calendar-event-without-course');
  await getButton(page, 'Back').click();

  await getButton(page, /Ridgeway Road Race/).click();
  await captureScreen(page, 'calendar-event');
  await scrollToHeading('Course');
  await captureScreen(page, 'calendar-event-course');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'calendar-event-menu');

  await getButton(page, /Edit event/).click();
  await getButton(page, /^Date:/).waitFor();
  await captureScreen(page, 'calendar-form');
  await getButton(page, /^Start time:/).click();
  await page.getByLabel('time picker').fill('10:15');
  await getButton(page, 'Start time: 10:15').waitFor();
  await captureScreen(page, 'calendar-form-time');
});
