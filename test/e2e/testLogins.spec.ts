import { expect } from '@playwright/test';

import { TEST_LOGINS } from '@bunchline/dev/testLogins.ts';
import { getButton, openPreviewAs, openTab, test } from '#test/support/browser/fixtures.ts';

test('the development menu switches between test logins', async ({ page }) => {
  await openPreviewAs(page, 'rider');

  await getButton(page, 'Development menu').click();
  await getButton(page, /\(coach\)/).click();
  await page.getByText('Test logins').waitFor({ state: 'hidden' });
  await openTab(page, 'Profile');

  await expect(
    page.getByText(TEST_LOGINS.coach.displayName).filter({ visible: true }),
  ).toBeVisible();
});
