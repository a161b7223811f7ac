import { captureScreen } from '#test/support/browser/capture.ts';
import { getButton, openPreviewAs, openTab, test } from '#test/support/browser/fixtures.ts';
import {
  holdStop,
  pairSimulatedSensors,
  setSimulationSpeed,
} from '#test/support/browser/riding.ts';

test('recording a ride', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await openTab(page, 'Ride');
  await page.getByRole('radio', { name: 'Indoors' }).click();
  await captureScreen(page, 'Ride', 'indoor');

  await page.getByRole('radio', { name: 'Outdoors' }).click();
  await pairSimulatedSensors(page);
  await page.getByText('GPS ready').waitFor();
  await captureScreen(page, 'Ride', 'ready');

  await setSimulationSpeed(page, 60);
  await getButton(page, 'Start').click();
  // The ride cards on Home have the same label.
  await page
    .getByLabel(/^Distance: ([6-9]|\d\d)\./)
    .filter({ hasText: 'Distance km' })
    .waitFor({ timeout: 120_000 });
  await setSimulationSpeed(page, 1);
  await captureScreen(page, 'Ride');

  await getButton(page, 'Show map').click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'Ride', 'map');

  await page.reload();
  await page.getByRole('heading', { name: 'Your ride was interrupted' }).waitFor();
  await captureScreen(page, 'Ride', 'recovery');

  await getButton(page, 'Resume').click();
  await holdStop(page);
  await captureScreen(page, 'RideSummary');
});
