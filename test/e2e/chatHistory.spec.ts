import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { connectChatUser } from '#test/builders/chat.ts';
import {
  getButton,
  openPreviewAs,
  openTab,
  previewServer,
  test,
} from '#test/support/browser/fixtures.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';

// Scrolling needs a real layout, which the acceptance tests do not have.

/** More than a page of 50, and within the rate limits of the three test logins. */
const MESSAGE_COUNT = 60;
const groupName = `History ${randomUUID().slice(0, 8)}`;

let rider, coach, admin, chatId;

async function connectTestLogin(role: string) {
  const { url } = previewServer;
  const { token, user } = await requireSuccess(
    createHttpClient(url).post(`/dev/sessions/${role}`, {}),
  );
  return connectChatUser(previewServer, { ...createHttpClient(url, token), ...user, token });
}

test.beforeAll(async () => {
  const users = await Promise.all(['rider', 'coach', 'admin'].map(connectTestLogin));
  [rider, coach, admin] = users;
  chatId = await rider.createGroup(users, groupName);
  const messages = [];
  for (let number = 1; number <= MESSAGE_COUNT; number += 1) {
    const body = `Lap ${number}.${' Regroup at the top.'.repeat(number % 5)}`;
    messages.push(await users[number % users.length].sendMessage(chatId, { body }));
  }
  await rider.sendMessage(chatId, { body: 'About that', replyToId: messages[4].id });
});

test.afterAll(() => [rider, coach, admin].forEach((user) => user.socket.close()));

async function openGroup(page: Page, readSequenceNumber = MESSAGE_COUNT + 1) {
  await rider.put(`/chats/${chatId}/read-position`, { sequenceNumber: readSequenceNumber });
  await openPreviewAs(page, 'rider');
  await openTab(page, 'Chat');
  await getButton(page, new RegExp(`^${groupName}, `)).click();
}

const getLap = (page: Page, number: number) => page.getByText(new RegExp(`^Lap ${number}\\.`));

// First, because a read position never moves back.
test('a chat opens at its unread divider, and a button jumps to the latest message', async ({
  page,
}) => {
  await openGroup(page, 8);
  await expect(page.getByRole('heading', { name: /unread messages/ })).toBeInViewport();

  await getButton(page, 'Jump to latest').click();

  await expect(page.getByText('About that', { exact: true })).toBeInViewport();
});

test('an older page loads without moving the visible messages', async ({ page }) => {
  await openGroup(page);
  await expect(page.getByText('About that', { exact: true })).toBeInViewport();
  const pageRequest = new Promise(
    (resolve) => void page.route(/messages\?before=/, resolve, { times: 1 }),
  );
  const oldestShownLap = getLap(page, 13);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(oldestShownLap).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  const { y } = await oldestShownLap.boundingBox();

  await (await pageRequest).continue();

  await getLap(page, 12).waitFor();
  await expect
    .poll(async () => Math.abs((await oldestShownLap.boundingBox()).y - y))
    .toBeLessThan(2);
});

test('a quote scrolls to its original, also one that is not stored', async ({ page }) => {
  await openGroup(page);

  await getButton(page, /Lap 5\./).click();

  await expect(getLap(page, 6)).toBeInViewport();
  await expect(getLap(page, 5)).toBeInViewport();
});

function setVisibilityState(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('messages that arrive in the background are shown from the first one', async ({ page }) => {
  await openGroup(page);
  await expect(page.getByText('About that', { exact: true })).toBeInViewport();
  await setVisibilityState(page, 'hidden');
  for (let number = 1; number <= 9; number += 1) {
    await coach.sendMessage(chatId, { body: `Question ${number}` });
    await admin.sendMessage(chatId, { body: `Answer ${number}` });
  }
  await page.getByLabel(new RegExp(`^${groupName}, 18 unread`)).waitFor({ state: 'attached' });

  await setVisibilityState(page, 'visible');

  await getButton(page, 'Jump to latest').waitFor();
  await expect(page.getByRole('heading', { name: '18 unread messages' })).toBeInViewport();
});
