import { fileURLToPath } from 'node:url';

import { expect, type Locator, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = new URL('../../../screenshots/', import.meta.url);
const DRAW_DELAY_MS = 400;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

export const scrollToHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true }).evaluate((element) => element.scrollIntoView());

export const scrollToCenter = (locator: Locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

/** Returns the markup of each control that lacks a role or an accessible name. */
function listUnlabelledControls(page: Page) {
  let controls = page.locator('div[tabindex="0"]:not([role], [aria-hidden="true"]):visible');
  for (const role of CONTROL_ROLES) {
    controls = controls.or(page.getByRole(role, { name: /^$/ }));
  }
  return controls.evaluateAll((elements) => elements.map((element) => element.outerHTML));
}

async function saveScreenshot(page: Page, fileName: string) {
  // Charts and images draw after their layout and emit no event.
  await page.waitForTimeout(DRAW_DELAY_MS);
  await page.screenshot({
    path: fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)),
    style: '[aria-label="Development menu"] { display: none }',
  });
}

/**
 * Waits for the navigator's screen `screenName` to load, checks its controls, and writes
 * screenshots/<screenName>-<stateName>.<scheme>-<width>.png in both colour schemes.
 */
export async function captureScreen(page: Page, screenName: string, stateName?: string) {
  // React Navigation sets the document's title to the name of the focused screen.
  await expect(page).toHaveTitle(screenName);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  const name = stateName ? `${screenName}-${stateName}` : screenName;
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  // The current scheme comes first, because each switch renders every mounted screen again.
  const colorSchemes = isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}-${page.viewportSize().width}.png`);
  }

  expect.soft(await listUnlabelledControls(page), `unlabelled controls in ${name}`).toEqual([]);
}
