import type { Page } from '@playwright/test';

import {
  captureScreen,
  getButton,
  openPreviewAs,
  openTab,
  test,
} from '#test/support/browser/fixtures.ts';
import { holdStop, setSimulationSpeed } from '#test/support/browser/riding.ts';

function openLink(page: Page, path: string) {
  return page.evaluate((hash) => location.assign(`#${hash}`), path);
}

function selectSegment(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('Connecting Strava', async ({ page }) => {
  await openPreviewAs(page, 'admin');
  await openLink(page, 'performance');
  await selectSegment(page, 'Strava');
  await captureScreen(page, 'strava-performance-unconnected');
  await getButton(page, 'Set up Strava').click();
  await captureScreen(page, 'strava-connect');

  await getButton(page, 'Connect with Strava').click();
  await page.frameLocator('iframe').getByRole('button', { name: 'Authorize' }).click();
  await page.getByText('Test Athlete').waitFor();
  await captureScreen(page, 'strava-connected');

  await getButton(page, /Disconnect Strava/).click();
  await getButton(page, 'Disconnect').click();
  await getButton(page, 'Connect with Strava').waitFor();
  await openLink(page, 'leaderboards');
  await selectSegment(page, 'Strava monthly');
  await page.getByText(/^Updated:/).waitFor();
  await captureScreen(page, 'strava-leaderboard-unconnected');
});

test('Strava leaderboard and performance', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await openLink(page, 'leaderboards');
  await selectSegment(page, 'Strava monthly');
  await getButton(page, 'Previous month').click();
  await page.getByText(/^Updated:/).waitFor();
  await captureScreen(page, 'strava-leaderboard');
  await page.getByText(/^Ranked by cycling distance/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'strava-leaderboard-end');
  await getButton(page, 'Back').click();

  await openLink(page, 'performance');
  await selectSegment(page, 'Strava');
  await page.getByText(/^Estimated from each ride/).waitFor();
  await captureScreen(page, 'strava-performance');
  await page
    .getByRole('heading', { name: 'Recent rides' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'strava-performance-rides');
});

test('Uploading to Strava', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /See all/).click();
  await getButton(page, /Strava upload failed/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'strava-upload-history');
  await getButton(page, /Strava upload failed/).click();
  await captureScreen(page, 'strava-upload-failed');
  await getButton(page, 'Back').click();
  await getButton(page, /Distance/)
    .filter({ hasNotText: 'failed' })
    .first()
    .click();
  await captureScreen(page, 'strava-upload-done');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Ride');
  await setSimulationSpeed(page, 60);
  await getButton(page, 'Start').click();
  await page
    .getByLabel(/^Distance: [1-9]\./)
    .filter({ hasText: 'Distance km' })
    .waitFor();
  await setSimulationSpeed(page, 1);
  await holdStop(page);
  await captureScreen(page, 'strava-upload-switch');
});
