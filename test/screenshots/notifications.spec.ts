import { captureScreen, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('Notification settings', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await page.goto(`${process.env.PREVIEW_URL}#settings/notifications`);
  await page.getByText('Notifications are off').waitFor();
  await captureScreen(page, 'notification-settings');
});
