import { captureScreen, scrollToHeading } from '#test/support/browser/capture.ts';
import { getButton, openPreviewAs, openTab, test } from '#test/support/browser/fixtures.ts';

test('Performance', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /Form today/).click();
  await captureScreen(page, 'Performance');
  await page.getByRole('img', { name: /^Fitness, fatigue/ }).click();
  await captureScreen(page, 'Performance', 'readout');
  await scrollToHeading(page, 'Weekly load');
  await page.getByRole('slider', { name: 'Weekly load' }).click();
  await captureScreen(page, 'Performance', 'weeks');
  await page.getByRole('radio', { name: 'W/kg' }).click();
  await scrollToHeading(page, 'Power curve');
  await captureScreen(page, 'Performance', 'power-curve');

  await getButton(page, /^Recalculate rides/).click();
  await captureScreen(page, 'Recalculation');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'Performance', 'end');
  await getButton(page, /^Zone calculator/).click();
  await captureScreen(page, 'ZoneCalculator');
  await page.getByLabel('Max heart rate').fill('195');
  await scrollToHeading(page, 'Heart rate zones');
  await captureScreen(page, 'ZoneCalculator', 'heart-rate');
});

test('Badges', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await openTab(page, 'Profile');
  await captureScreen(page, 'Profile');
  await getButton(page, /^Level/).click();
  await captureScreen(page, 'Badges');
  await getButton(page, /not earned/)
    .first()
    .click();
  await captureScreen(page, 'Badges', 'locked');
});

test("Leaderboards and a coach's view of a rider", async ({ page }) => {
  await openPreviewAs(page, 'coach');
  await getButton(page, /Leaderboards/).click();
  await captureScreen(page, 'Leaderboards');
  await getButton(page, /^\w+ \d{4}$/).click();
  await captureScreen(page, 'Leaderboards', 'months');
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await page.getByRole('heading', { name: 'Month' }).waitFor({ state: 'detached' });
  await captureScreen(page, 'Leaderboards', 'past');

  await getButton(page, /Maya Lindqvist/).click();
  await captureScreen(page, 'Badges', 'teammate');
  await getButton(page, /^Performance/).click();
  await captureScreen(page, 'Performance', 'coach');
  await scrollToHeading(page, 'Recent rides');
  await captureScreen(page, 'Performance', 'coach-rides');
  await getButton(page, /TSS$/).first().click();
  await captureScreen(page, 'RideStatistics');
});
