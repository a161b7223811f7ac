import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getButton, openPreview, previewServer, test } from '#test/support/browser/fixtures.ts';

test('a user without a team deletes their account and returns to Sign-in', async ({ page }) => {
  const email = `${randomUUID()}@example.test`;
  await openPreview(page);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(await previewServer.getSignInCode(email));

  await getButton(page, 'Manage account').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
});
