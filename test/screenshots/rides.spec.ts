import { captureScreen, scrollToHeading } from '#test/support/browser/capture.ts';
import { getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('Ride history and detail', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /See all/).click();
  await captureScreen(page, 'RideHistory');

  await getButton(page, /club run|Lake loop|Three cols/)
    .first()
    .click();
  await captureScreen(page, 'RideDetail');
  await scrollToHeading(page, 'Training load');
  await captureScreen(page, 'RideDetail', 'load');
  await scrollToHeading(page, 'Power');
  await captureScreen(page, 'RideDetail', 'power');
  await scrollToHeading(page, 'Power curve');
  await captureScreen(page, 'RideDetail', 'power-curve');

  await getButton(page, 'More options').click();
  await captureScreen(page, 'RideDetail', 'menu');
  await getButton(page, 'Close').click();

  await getButton(page, 'Open full-screen map').click();
  await captureScreen(page, 'RideMap');
});
