import type { Page } from '@playwright/test';

import { createTeam } from '#test/builders/teams.ts';
import {
  captureScreen,
  getButton,
  openPreview,
  openPreviewAs,
  openTab,
  previewServer,
  test,
} from '#test/support/browser/fixtures.ts';
import {
  holdStop,
  pairSimulatedSensors,
  setSimulationSpeed,
} from '#test/support/browser/riding.ts';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('Performance', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await getButton(page, /Form today/).click();
  await captureScreen(page, 'performance');
  await page.getByRole('img', { name: /^Fitness, fatigue/ }).click();
  await captureScreen(page, 'performance-readout');
  await scrollToHeading(page, 'Weekly load');
  await page.getByRole('slider', { name: 'Weekly load' }).click();
  await captureScreen(page, 'performance-weeks');
  await page.getByRole('radio', { name: 'W/kg' }).click();
  await scrollToHeading(page, 'Power curve');
  await captureScreen(page, 'performance-power-curve');

  await getButton(page, /^Recalculate rides/).click();
  await captureScreen(page, 'performance-recalculation');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'performance-tools');
  await getButton(page, /^Zone calculator/).click();
  await captureScreen(page, 'performance-zones');
  await page.getByLabel('Max heart rate').fill('195');
  await scrollToHeading(page, 'Heart rate zones');
  await captureScreen(page, 'performance-zones-heart-rate');
});

test('Badges', async ({ page }) => {
  await openPreviewAs(page, 'rider');
  await openTab(page, 'Profile');
  await captureScreen(page, 'badges-profile');
  await getButton(page, /^Level/).click();
  await captureScreen(page, 'badges');
  await getButton(page, /not earned/)
    .first()
    .click();
  await captureScreen(page, 'badges-locked');
});

test("Leaderboards and a coach's view of a rider", async ({ page }) => {
  await openPreviewAs(page, 'coach');
  await getButton(page, /Leaderboards/).click();
  await captureScreen(page, 'leaderboard');
  await getButton(page, /^\w+ \d{4}$/).click();
  await captureScreen(page, 'leaderboard-months');
  await page.getByRole('radio').nth(1).click();
  await page.getByRole('heading', { name: 'Month' }).waitFor({ state: 'detached' });
  await captureScreen(page, 'leaderboard-past');

  await getButton(page, /Maya Lindqvist/).click();
  await captureScreen(page, 'leaderboard-rider');
  await getButton(page, /^Performance/).click();
  await captureScreen(page, 'coach-performance');
  await scrollToHeading(page, 'Recent rides');
  await captureScreen(page, 'coach-rides');
  await getButton(page, /TSS$/).first().click();
  await captureScreen(page, 'coach-ride-statistics');
});

test("a new rider's empty screens and first celebration", async ({ page }) => {
  const { email } = (await createTeam(previewServer)).admin;
  await openPreview(page);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(await previewServer.getSignInCode(email));

  for (const name of ['Performance', 'Leaderboards']) {
    await getButton(page, name).click();
    await captureScreen(page, `${name.toLowerCase()}-empty`);
    await getButton(page, 'Back').click();
  }

  await openTab(page, 'Ride');
  await pairSimulatedSensors(page);
  await setSimulationSpeed(page, 60);
  await getButton(page, 'Start').click();
  await page.getByLabel(/^Distance: ([4-9]|\d\d)\./).waitFor({ timeout: 120_000 });
  await setSimulationSpeed(page, 1);
  await holdStop(page);
  await getButton(page, 'Save ride').click();
  await page.getByRole('heading', { name: 'Chapeau!' }).waitFor();
  await captureScreen(page, 'badges-celebration');
});
