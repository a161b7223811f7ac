import { captureScreen, scrollToCenter } from '#test/support/browser/capture.ts';
import { getButton, openPreviewAs, openTab, test } from '#test/support/browser/fixtures.ts';
import { blockMessageViews } from '#test/support/browser/messageViews.ts';

test("A rider's events and answers", async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /^This week/).click();
  await scrollToCenter(getButton(page, /Club run/));
  await captureScreen(page, 'Plan', 'event');
  await getButton(page, 'Next week').click();
  await scrollToCenter(getButton(page, /Ridgeway Road Race/));
  await captureScreen(page, 'Plan', 'events-only');

  await getButton(page, /Ridgeway Road Race/).click();
  await captureScreen(page, 'EventDetail');
  await getButton(page, /^See answers/).click();
  await captureScreen(page, 'EventDetail', 'answers');
});

test('A hard day before a race', async ({ page }) => {
  await openPreviewAs(page, 'coach');
  await getButton(page, /^Team plans/).click();
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'TeamPlans', 'race-conflict');

  await getButton(page, /^Plan of Chloé/).click();
  await scrollToCenter(getButton(page, 'Add workout on Sunday'));
  await captureScreen(page, 'PlanEditor', 'race-conflict');
});

test('Cards in chat', async ({ page, context }) => {
  await blockMessageViews(page);
  await openPreviewAs(page, 'rider');
  await openTab(page, 'Chat');
  await getButton(page, /^Ridgeway Wheelers, /).click();
  await scrollToCenter(getButton(page, /Club run.*Market Square/));
  await captureScreen(page, 'ChatThread', 'event-card');
  await getButton(page, 'Back').click();
  await getButton(page, /^Tomás Ferreira, /).click();
  await scrollToCenter(page.getByLabel(/^Avg power/));
  await captureScreen(page, 'ChatThread', 'ride-card');
  await getButton(page, 'Back').click();

  await getButton(page, /^Alps trip, /).click();
  await captureScreen(page, 'ChatThread', 'route-card');
  await getButton(page, /Three cols and a café/).click();
  await getButton(page, /Share to a chat/).click();
  await page.getByRole('radio', { name: 'Tomás Ferreira' }).click();
  await captureScreen(page, 'RouteDetail', 'share');

  // Offline, so that the seeded chat stays as it is.
  await context.setOffline(true);
  await getButton(page, 'Send to Tomás Ferreira').click();
  await page.getByLabel(/, Sending$/).waitFor();
  await captureScreen(page, 'ChatThread', 'unsent-card');
});
