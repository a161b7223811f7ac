import type { Page } from '@playwright/test';

import { captureScreen } from '#test/support/browser/capture.ts';
import { getButton, openPreviewAs, openTab, test } from '#test/support/browser/fixtures.ts';
import { pairSimulatedSensors, setSimulationSpeed } from '#test/support/browser/riding.ts';

const DISTANT_REPLAY = 't,lat,lon,altM,speedMs,powerW,hr,cad\n0,45.95,6.2,450,0,0,120,0\n';

async function chooseWorkout(page: Page) {
  await getButton(page, /^Sweet spot/)
    .last()
    .click();
  await page.getByText('Choose a workout').waitFor({ state: 'hidden' });
}

async function leaveRoute(page: Page) {
  await getButton(page, 'Development menu').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Load a replay file').click();
  await (
    await fileChooser
  ).setFiles({ name: 'distant.csv', mimeType: 'text/csv', buffer: Buffer.from(DISTANT_REPLAY) });
  await getButton(page, 'Close').click();
}

test.beforeEach(async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await openTab(page, 'Ride');
  await pairSimulatedSensors(page);
});

test('following a route and a workout', async ({ page }) => {
  await getButton(page, 'Route: None').click();
  await page.getByRole('radio', { name: /^Spring road race/ }).click();
  await getButton(page, 'Remove route').waitFor();
  await captureScreen(page, 'Ride', 'route-selected');

  await setSimulationSpeed(page, 60);
  await getButton(page, 'Start').click();
  await page.getByLabel(/^Distance to go: 4\d\./).waitFor({ timeout: 120_000 });
  await setSimulationSpeed(page, 1);
  await captureScreen(page, 'Ride', 'route');

  await getButton(page, 'Ride options').click();
  await captureScreen(page, 'Ride', 'options');
  await getButton(page, 'Workout: None').click();
  await page.getByText('Team library').waitFor();
  await captureScreen(page, 'Ride', 'workout-picker');
  await chooseWorkout(page);
  await getButton(page, 'Skip segment').click();
  await page.getByText('On target').waitFor();
  await captureScreen(page, 'Ride', 'workout');

  await getButton(page, 'Show map').click();
  await captureScreen(page, 'Ride', 'workout-map');

  await getButton(page, 'Show all figures').click();
  await leaveRoute(page);
  await page.getByText('Off route').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'Ride', 'off-route');
});

test('following a workout indoors', async ({ page }) => {
  await page.getByRole('radio', { name: 'Indoors' }).click();
  await getButton(page, 'Workout: None').click();
  await chooseWorkout(page);
  await getButton(page, 'Start').click();
  await getButton(page, 'Skip segment').click();
  await captureScreen(page, 'Ride', 'indoor-workout');

  while (await getButton(page, 'Skip segment').isVisible()) {
    await getButton(page, 'Skip segment').click();
  }
  await captureScreen(page, 'Ride', 'workout-complete');
});
