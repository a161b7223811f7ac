import type { Page } from '@playwright/test';

import { captureScreen, getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

async function captureSection(page: Page, heading: string, name: string) {
  await page
    .getByRole('heading', { name: heading, exact: true })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('Ride history and detail', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /See all/).click();
  await captureScreen(page, 'rides-history');

  await getButton(page, /club run|Lake loop|Three cols/)
    .first()
    .click();
  await captureScreen(page, 'rides-detail');
  await captureSection(page, 'Training load', 'rides-detail-load');
  await captureSection(page, 'Power', 'rides-detail-power');
  await captureSection(page, 'Power curve', 'rides-detail-power-curve');

  await getButton(page, 'More options').click();
  await captureScreen(page, 'rides-menu');
  await getButton(page, 'Close').click();

  await getButton(page, 'Open full-screen map').click();
  await captureScreen(page, 'rides-map');
});
