import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Role } from '@bunchline/core/contract/teams.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';

const BUNDLE_TIMEOUT_MS = 360_000;

/** Playwright's `test` with a phone's safe areas, failing on any uncaught error in the page. */
export const test = baseTest.extend<{ safeAreaInsets: { top?: number; bottom?: number } }>({
  safeAreaInsets: [{}, { option: true }],
  page: async ({ page, context, safeAreaInsets }, runTest) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** The preview's API server, for the builders. Its sign-in codes arrive through SMTP. */
export const previewServer = {
  url: process.env.API_URL,
  async getSignInCode(email: string): Promise<string> {
    const { text } = await requireSuccess(
      createHttpClient(process.env.API_URL).get(`/dev/last-mail?email=${email}`),
    );
    return text.match(/\b\d{6}\b/)[0];
  },
};

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

export async function openPreview(page: Page) {
  const crash = new Promise((_resolve, reject) => page.once('pageerror', reject));
  const load = page
    .goto(process.env.PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS })
    .then(() => getButton(page, 'Development menu').waitFor({ timeout: BUNDLE_TIMEOUT_MS }));
  await Promise.race([load, crash]);
}

/** Opens the preview and picks a test login of the seeded team. */
export async function openPreviewAs(page: Page, role: Role) {
  await openPreview(page);
  await getButton(page, 'Development menu').click();
  await getButton(page, new RegExp(`\\(${role}\\)`)).click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.getByText('Test logins').waitFor({ state: 'hidden' });
}

export async function signInByEmail(page: Page, email: string) {
  await openPreview(page);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(await previewServer.getSignInCode(email));
}

/** Opens `path` as a deep link. */
export const openLink = (page: Page, path: string) =>
  page.evaluate((hash) => location.assign(`#${hash}`), path);

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
