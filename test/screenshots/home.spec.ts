import { captureScreen, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('Home', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await captureScreen(page, 'home');
});
