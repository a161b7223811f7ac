import type { Page } from '@playwright/test';

import { generateRide } from '@bunchline/dev/simulation/generateRide.ts';
import { buildArchive, buildFitFile, buildTcxFile } from '#test/builders/activityFiles.ts';
import { createTeam } from '#test/builders/teams.ts';
import { captureScreen, scrollToHeading } from '#test/support/browser/capture.ts';
import {
  getButton,
  openLink,
  openTab,
  previewServer,
  signInByEmail,
  test,
} from '#test/support/browser/fixtures.ts';
import {
  holdStop,
  pairSimulatedSensors,
  setSimulationSpeed,
} from '#test/support/browser/riding.ts';

async function signInAsNewRider(page: Page) {
  const team = await createTeam(previewServer, { timeZone: process.env.TZ });
  await signInByEmail(page, (await team.addMember()).email);
}

test("A new team's admin", async ({ page }) => {
  const { admin } = await createTeam(previewServer, { timeZone: process.env.TZ });
  await signInByEmail(page, admin.email);
  await captureScreen(page, 'Home', 'new-admin');

  await getButton(page, 'Plan').click();
  await captureScreen(page, 'Plan', 'new-admin');
  await getButton(page, 'Back').click();
  await getButton(page, 'Calendar').click();
  await captureScreen(page, 'Calendar', 'new-admin');
  await getButton(page, 'Back').click();

  await getButton(page, /^Team plans/).click();
  await captureScreen(page, 'TeamPlans', 'new-admin');
  await getButton(page, /^Plan of/).click();
  await captureScreen(page, 'PlanEditor', 'new-admin');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Chat');
  await captureScreen(page, 'Chat', 'new-admin');
  await getButton(page, 'New group').click();
  await captureScreen(page, 'NewGroup', 'new-admin');
});

test("A new rider's empty screens", async ({ page }) => {
  await signInAsNewRider(page);
  await captureScreen(page, 'Home', 'new-rider');
  await scrollToHeading(page, 'Recent rides');
  await captureScreen(page, 'Home', 'new-rider-end');

  for (const screenName of ['Calendar', 'Performance', 'Leaderboards', 'Badges']) {
    await getButton(page, screenName).click();
    await captureScreen(page, screenName, 'new-rider');
    await getButton(page, 'Back').click();
  }
  for (const tabName of ['Ride', 'Routes', 'Profile']) {
    await openTab(page, tabName);
    await captureScreen(page, tabName, 'new-rider');
  }
  await openLink(page, 'performance/zones');
  await captureScreen(page, 'ZoneCalculator', 'new-rider');
});

test("A new rider's first ride", async ({ page }) => {
  await signInAsNewRider(page);
  await openTab(page, 'Ride');
  await pairSimulatedSensors(page);
  await setSimulationSpeed(page, 60);
  await getButton(page, 'Start').click();
  await page.getByLabel(/^Distance: ([4-9]|\d\d)\./).waitFor({ timeout: 120_000 });
  await setSimulationSpeed(page, 1);
  await holdStop(page);
  await scrollToHeading(page, 'Training load');
  await captureScreen(page, 'RideSummary', 'new-rider');

  await getButton(page, 'Save ride').click();
  await page.getByRole('heading', { name: 'Chapeau!' }).waitFor();
  await captureScreen(page, 'Home', 'celebration');
});

test("A new rider's import", async ({ page }) => {
  const buildRideFile = (day: number) =>
    buildFitFile({
      startedAt: new Date(2025, 5, day, 9).toISOString(),
      samples: generateRide({ seed: day }),
    });
  const buffer = buildArchive({
    'activities/14698204771.fit': buildRideFile(1),
    'activities/14721930518.fit': buildRideFile(3),
    'activities/14733861092.fit': buildRideFile(4).subarray(0, 1000),
    'activities/14750127346.tcx': buildTcxFile({ sport: 'Running' }),
  });
  await signInAsNewRider(page);
  await getButton(page, 'Import rides').click();
  await captureScreen(page, 'RideImport');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose files').click();
  await (
    await fileChooser
  ).setFiles({ name: 'export_48213.zip', mimeType: 'application/zip', buffer });
  const importCard = getButton(page, /2 imported.*1 skipped.*1 failed/);
  await importCard.waitFor();
  await captureScreen(page, 'RideImport', 'done');

  await importCard.click();
  await captureScreen(page, 'RideImportResults');
});
