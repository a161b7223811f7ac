import { captureScreen } from '#test/support/browser/capture.ts';
import { getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';
import { holdStop, pairSimulatedSensors } from '#test/support/browser/riding.ts';

const PUNCTURE_TIMEOUT_MS = 180_000;

test('watching and joining a group ride', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /^Club run, Live, .* km/).click();
  await page.getByText('Leading').waitFor();
  await captureScreen(page, 'LiveGroup');

  await getButton(page, 'Join ride').last().click();
  await page.getByRole('switch', { name: /Dropped rider alerts/ }).waitFor();
  await captureScreen(page, 'Ride', 'group-joined');
  await page.getByRole('switch', { name: /Share my position/ }).click();
  await page
    .getByRole('img', { name: 'Map of your privacy zone' })
    .tap({ position: { x: 110, y: 120 } });
  await getButton(page, 'Move to me').waitFor();
  await captureScreen(page, 'PrivacyZone');

  await getButton(page, 'Share without a zone').click();
  await pairSimulatedSensors(page);
  await getButton(page, 'Start and share').click();
  await page.getByText('Sharing', { exact: true }).waitFor();
  await getButton(page, 'Tell team').click();
  await captureScreen(page, 'Ride', 'tell-team');
  await getButton(page, 'Close').last().click();

  await page.getByLabel(/^Distance: 0\.[4-9]/).waitFor({ timeout: PUNCTURE_TIMEOUT_MS });
  await captureScreen(page, 'Ride', 'group');
  await getButton(page, 'Show map').click();
  await captureScreen(page, 'Ride', 'group-map');

  await page.getByText('Sharing', { exact: true }).click();
  await page.getByText('Stopped').waitFor({ timeout: PUNCTURE_TIMEOUT_MS });
  await page.getByText('Stopped').scrollIntoViewIfNeeded();
  await captureScreen(page, 'LiveGroup', 'riding');

  await getButton(page, 'Back').click();
  await holdStop(page);
});
