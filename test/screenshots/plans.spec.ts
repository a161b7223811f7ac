import type { Page } from '@playwright/test';

import { captureScreen, getButton, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

const TODAY_WORKOUT = /^VO2 max 5 × 4/;

async function closeSheet(page: Page) {
  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test("A rider's plan", async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /^This week/).click();
  await captureScreen(page, 'plans-week');

  await getButton(page, 'Export week').click();
  await captureScreen(page, 'plans-export-week');
  await closeSheet(page);
  await getButton(page, 'Next week').click();
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'plans-week-empty');
  await getButton(page, 'Previous week').click();
  await getButton(page, 'Previous week').click();

  await getButton(page, TODAY_WORKOUT).click();
  await captureScreen(page, 'plans-workout');
  await page.getByRole('heading', { name: 'Segments' }).evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'plans-workout-segments');

  await getButton(page, 'Export workout').click();
  await captureScreen(page, 'plans-export');
});

test("A coach's grid, library and editor", async ({ page }) => {
  await openPreviewAs(page, 'coach');
  await getButton(page, /^Team plans/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-coach-home');
  await getButton(page, /^Team plans/).click();
  await captureScreen(page, 'plans-grid');
  await getButton(page, /^Plan of Jonas/).hover();
  await page.mouse.wheel(0, 500);
  await captureScreen(page, 'plans-grid-scrolled');

  await getButton(page, 'Workout library').click();
  await captureScreen(page, 'plans-library');
  await getButton(page, 'Back').click();

  await getButton(page, 'Next week').click();
  await getButton(page, 'Copy last week').click();
  await captureScreen(page, 'plans-copy-week');
  await getButton(page, 'Back').click();
  await getButton(page, 'Previous week').click();

  await getButton(page, /^Plan of Jonas/).click();
  await captureScreen(page, 'plans-editor');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'plans-editor-menu');
  await closeSheet(page);
  await getButton(page, 'Add workout on Monday').click();
  await captureScreen(page, 'plans-editor-picker');
  await closeSheet(page);
  await getButton(page, 'Assign').click();
  await captureScreen(page, 'plans-assign-week');
  await getButton(page, 'Back').click();

  await getButton(page, /^Recovery spin/).click();
  await captureScreen(page, 'plans-editor-workout');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Add intervals').click();
  await getButton(page, 'Options for Effort').click();
  await captureScreen(page, 'plans-builder');
  await getButton(page, /^Z4 Effort/).click();
  await captureScreen(page, 'plans-builder-segment');
});
