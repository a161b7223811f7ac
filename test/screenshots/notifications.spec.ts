import { captureScreen } from '#test/support/browser/capture.ts';
import { openLink, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

test('Notification settings', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await openLink(page, 'settings/notifications');
  await page.getByText('Notifications are off').waitFor();
  await captureScreen(page, 'NotificationSettings');
});
