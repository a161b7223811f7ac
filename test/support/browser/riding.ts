import type { Page } from '@playwright/test';

import { getButton } from './fixtures.ts';

/** Starts on the pre-ride panel and returns to it. */
export async function pairSimulatedSensors(page: Page) {
  await getButton(page, /^Pair sensors/).click();
  await getButton(page, /^Connect Power/).click();
  await getButton(page, /^Connect Chest/).click();
  await getButton(page, 'Back').click();
}

export async function setSimulationSpeed(page: Page, speed: 1 | 10 | 60) {
  await getButton(page, 'Development menu').click();
  await page.getByRole('radio', { name: `${speed}×`, exact: true }).click();
  await getButton(page, 'Close').click();
}

export async function holdStop(page: Page) {
  await getButton(page, 'Stop').hover();
  await page.mouse.down();
  await getButton(page, 'Save ride').waitFor();
  await page.mouse.up();
}
