import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getButton, signInByEmail, test } from '#test/support/browser/fixtures.ts';

test('a user without a team deletes their account and returns to Sign-in', async ({ page }) => {
  await signInByEmail(page, `${randomUUID()}@example.test`);

  await getButton(page, 'Manage account').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
});
