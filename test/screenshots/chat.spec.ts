import { expect, type Locator, type Page } from '@playwright/test';

import { drawPhoto } from '@bunchline/dev/server/seed/chatMedia.ts';
import { captureScreen, scrollToCenter } from '#test/support/browser/capture.ts';
import {
  closeSheet,
  getButton,
  openPreviewAs,
  openTab,
  test,
} from '#test/support/browser/fixtures.ts';
import { blockMessageViews } from '#test/support/browser/messageViews.ts';

const HOUR_MS = 3_600_000;

const getMessage = (page: Page, text: string) => page.getByText(text).filter({ visible: true });
const getComposer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

/** Repeats the press until a sheet opens, because a scroll event cancels it. */
function longPress(locator: Locator) {
  return expect(async () => {
    await locator.click({ delay: 800 });
    await locator.page().getByRole('dialog').waitFor({ timeout: 5000 });
  }).toPass({ timeout: 60_000 });
}

test.beforeEach(({ page }) => blockMessageViews(page));

test('Chat list and thread', async ({ page, context }) => {
  await openPreviewAs(page, 'rider');
  await openTab(page, 'Chat');
  await getButton(page, /^Kit swap, /).waitFor();
  await captureScreen(page, 'Chat');

  await longPress(getButton(page, /^Race squad, /));
  await captureScreen(page, 'Chat', 'actions');
  await closeSheet(page);

  await getButton(page, /^Ridgeway Wheelers, /).click();
  await page.getByRole('heading', { name: /unread messages/ }).waitFor();
  await captureScreen(page, 'ChatThread');

  await longPress(getMessage(page, 'I’ll ride steady with you'));
  await captureScreen(page, 'ChatThread', 'actions');
  await getButton(page, 'Seen by').click();
  await page.getByRole('heading', { name: 'Seen by' }).waitFor();
  await captureScreen(page, 'ChatThread', 'viewers');
  await closeSheet(page);

  await scrollToCenter(getButton(page, 'Open photo'));
  await getButton(page, 'Jump to latest').waitFor();
  await captureScreen(page, 'ChatThread', 'photo');
  await getButton(page, /^Reactions: ❤️ 🔥/).click();
  await captureScreen(page, 'ChatThread', 'reactions');
  await closeSheet(page);
  await getButton(page, 'Open photo').click();
  await captureScreen(page, 'ChatThread', 'photo-viewer');
  await closeSheet(page);

  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, -800);
  await scrollToCenter(getButton(page, /^Play voice message/));
  await getButton(page, /^Play voice message/).click();
  await page.getByText('0:03').waitFor();
  await captureScreen(page, 'ChatThread', 'voice');
  await page.mouse.wheel(0, -5000);
  await page.getByText('This is the start of the chat').waitFor();
  await captureScreen(page, 'ChatThread', 'start');

  await getButton(page, 'Jump to latest').click();
  await longPress(getMessage(page, 'Steady for me too'));
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureScreen(page, 'ChatThread', 'report');
  await closeSheet(page);

  await longPress(getMessage(page, 'Steady for me too'));
  await getButton(page, 'Reply').click();
  await getButton(page, 'Cancel reply').waitFor();
  await getComposer(page).fill('Great, that makes three with @');
  await captureScreen(page, 'ChatThread', 'reply-and-mention');
  await getButton(page, 'Cancel reply').click();

  await getButton(page, 'Back').click();
  await getButton(page, /^Tomás Ferreira, /).click();
  await longPress(getMessage(page, 'Will do, thanks'));
  await getButton(page, 'Edit').click();
  await getButton(page, 'Save changes').waitFor();
  await captureScreen(page, 'ChatThread', 'edit');
  await getButton(page, 'Cancel editing').click();

  await getButton(page, 'Record a voice message').hover();
  await page.mouse.down();
  await page.getByRole('timer').getByText('0:02').waitFor();
  await captureScreen(page, 'ChatThread', 'recording');

  // Offline, so that the seeded chat stays as it is.
  await context.setOffline(true);
  await page.getByText('Waiting for a connection').waitFor();
  await page.mouse.up();
  await page.getByLabel(/, Sending$/).waitFor();
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await getButton(page, /Tap to retry/).waitFor();
  await captureScreen(page, 'ChatThread', 'failed');

  const photo = { name: 'ride.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() };
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a photo').click();
  await (await fileChooser).setFiles([photo, photo]);
  await getButton(page, 'Remove photo 2').waitFor();
  await getComposer(page).fill('Top of the ridge, and the legs are finally coming round');
  await captureScreen(page, 'ChatThread', 'photo-draft');
  await getButton(page, 'Send').click();
  await getButton(page, 'Open photo').nth(1).waitFor();
  await captureScreen(page, 'ChatThread', 'unsent');

  await context.grantPermissions([]);
  await getButton(page, 'Record a voice message').click();
  await page.getByText('Microphone access is off').waitFor();
  await captureScreen(page, 'ChatThread', 'microphone-denied');
  await closeSheet(page);

  await getButton(page, 'Chat details').click();
  await captureScreen(page, 'ChatDetails', 'direct');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'Chat', 'offline');
});

test('Groups and moderation', async ({ page }) => {
  await openPreviewAs(page, 'admin');
  await openTab(page, 'Chat');
  await getButton(page, 'Review').waitFor();
  await captureScreen(page, 'Chat', 'admin');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'Reports');
  await getButton(page, 'Back').click();

  await getButton(page, 'New group').click();
  await captureScreen(page, 'NewGroup', 'empty');
  await page.getByRole('checkbox', { name: 'Chloé Martin' }).click();
  await page.getByRole('checkbox', { name: 'Hana Sato' }).click();
  await page.getByLabel('Group name').fill('Sunday climbers');
  await captureScreen(page, 'NewGroup');
  await getButton(page, 'Back').click();

  await getButton(page, /^Alps trip, /).click();
  await getButton(page, 'Chat details').click();
  await captureScreen(page, 'ChatDetails');
  await getButton(page, 'Rename group').click();
  await captureScreen(page, 'ChatDetails', 'rename');
  await closeSheet(page);
  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox', { name: 'Jonas Weber' }).click();
  await captureScreen(page, 'AddChatMembers');
  await getButton(page, 'Back').click();

  await getButton(page, /Owen Gallagher/).click();
  await captureScreen(page, 'ChatDetails', 'member');
  await getButton(page, 'Send a private message').click();
  await page.getByRole('heading', { name: 'No messages yet' }).waitFor();
  await captureScreen(page, 'ChatThread', 'empty');
  await getButton(page, 'Back').click();
  await getButton(page, /Owen Gallagher/).click();
  await getButton(page, 'Block Owen Gallagher').click();
  await getButton(page, 'Block').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'More options').click();
  await captureScreen(page, 'Chat', 'menu');
  await getButton(page, 'Blocked members').click();
  await getButton(page, 'Unblock Owen Gallagher').waitFor();
  await captureScreen(page, 'BlockedMembers');
  await getButton(page, 'Unblock Owen Gallagher').click();
  await captureScreen(page, 'BlockedMembers', 'empty');
});
