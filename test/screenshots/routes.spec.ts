import type { Page } from '@playwright/test';

import { buildGpx } from '#test/builders/routes.ts';
import { captureScreen } from '#test/support/browser/capture.ts';
import { getButton, openPreviewAs, openTab, test } from '#test/support/browser/fixtures.ts';

async function openRoutes(page: Page) {
  await openPreviewAs(page, 'rider');
  await openTab(page, 'Routes');
}

async function dragOverProfile(page: Page) {
  const profile = page.getByRole('img', { name: /^Elevation profile/ });
  await profile.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const { x, y, width, height } = await profile.boundingBox();
  await page.mouse.move(x + 0.3 * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 0.53 * width, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test('Route library and detail', async ({ page }) => {
  await openRoutes(page);
  await captureScreen(page, 'Routes');

  await getButton(page, /^Three cols/).click();
  await captureScreen(page, 'RouteDetail');
  await dragOverProfile(page);
  await captureScreen(page, 'RouteDetail', 'drag');
  await getButton(page, /Send to Strava/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'RouteDetail', 'climbs');

  await getButton(page, /Send to Strava/).click();
  await captureScreen(page, 'RouteDetail', 'strava');
  await getButton(page, 'Close').click();

  await getButton(page, /^Options for/).click();
  await captureScreen(page, 'RouteDetail', 'menu');
  await getButton(page, 'Rename route').click();
  await page.getByRole('textbox', { name: 'Route name' }).waitFor();
  await captureScreen(page, 'RouteDetail', 'rename');
  await getButton(page, 'Close').click();

  await getButton(page, 'Open full-screen map').click();
  await captureScreen(page, 'RouteMap');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Spring road race/).click();
  await captureScreen(page, 'RouteDetail', 'laps');
  await getButton(page, 'Back').click();

  await page.getByRole('searchbox').fill('recovery');
  await getButton(page, /^Recovery spin/).click();
  await captureScreen(page, 'RouteDetail', 'no-elevation');
});

test('Route import', async ({ page }) => {
  await openRoutes(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import GPX').click();
  const buffer = Buffer.from(buildGpx().slice(0, 9000));
  await (
    await fileChooser
  ).setFiles({ name: 'Col de la Forclaz.gpx', mimeType: 'text/xml', buffer });
  await getButton(page, 'Import route').waitFor();
  await captureScreen(page, 'RouteImport');

  await page.route('**/routes/*?fileName=*', (request) => request.abort());
  await getButton(page, 'Import route').click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'Routes', 'import-waiting');

  await page.unrouteAll();
  await getButton(page, 'Dismiss').waitFor();
  await captureScreen(page, 'Routes', 'import-rejected');
});
