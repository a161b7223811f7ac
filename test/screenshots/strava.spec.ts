import type { Page } from '@playwright/test';

import { captureScreen, scrollToHeading } from '#test/support/browser/capture.ts';
import { getButton, openLink, openPreviewAs, test } from '#test/support/browser/fixtures.ts';

function selectSegment(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('Connecting Strava', async ({ page }) => {
  await openPreviewAs(page, 'admin');
  await openLink(page, 'performance');
  await selectSegment(page, 'Strava');
  await captureScreen(page, 'Performance', 'strava-unconnected');
  await getButton(page, 'Set up Strava').click();
  await captureScreen(page, 'Strava');

  await getButton(page, 'Connect with Strava').click();
  await page.frameLocator('iframe').getByRole('button', { name: 'Authorize' }).click();
  await page.getByText('Test Athlete').waitFor();
  await captureScreen(page, 'Strava', 'connected');

  await getButton(page, /Disconnect Strava/).click();
  await getButton(page, 'Disconnect').click();
  await getButton(page, 'Connect with Strava').waitFor();
  await openLink(page, 'leaderboards');
  await selectSegment(page, 'Strava monthly');
  await page.getByText(/^Updated:/).waitFor();
  await captureScreen(page, 'Leaderboards', 'strava-unconnected');
});

test('Strava leaderboard and performance', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await openLink(page, 'leaderboards');
  await selectSegment(page, 'Strava monthly');
  await getButton(page, 'Previous month').click();
  await page.getByText(/^Updated:/).waitFor();
  await captureScreen(page, 'Leaderboards', 'strava');
  await page.getByText(/^Ranked by cycling distance/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'Leaderboards', 'strava-end');
  await getButton(page, 'Back').click();

  await openLink(page, 'performance');
  await selectSegment(page, 'Strava');
  await page.getByText(/^Estimated from each ride/).waitFor();
  await captureScreen(page, 'Performance', 'strava');
  await scrollToHeading(page, 'Recent rides');
  await captureScreen(page, 'Performance', 'strava-rides');
});

test('Uploading to Strava', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /See all/).click();
  await getButton(page, /Strava upload failed/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'RideHistory', 'upload-failed');
  await getButton(page, /Strava upload failed/).click();
  await captureScreen(page, 'RideDetail', 'upload-failed');
  await getButton(page, 'Back').click();
  await getButton(page, /Distance/)
    .filter({ hasNotText: 'failed' })
    .first()
    .click();
  await captureScreen(page, 'RideDetail', 'uploaded');
});
