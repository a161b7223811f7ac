import { expect, type Page } from '@playwright/test';

import { getButton, openTab, signInByEmail, test } from '#test/support/browser/fixtures.ts';
import {
  holdStop,
  pairSimulatedSensors,
  setSimulationSpeed,
} from '#test/support/browser/riding.ts';

async function completeProfile(page: Page, name: string) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('FTP', { exact: true }).fill('250');
  await getButton(page, 'Continue').click();
}

async function openTeamChannel(page: Page) {
  await openTab(page, 'Chat');
  await getButton(page, /Hill Club/).click();
}

async function sendMessage(page: Page, text: string) {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await getButton(page, 'Send').click();
}

const getVisibleText = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

test('two riders form a team, record a ride and talk about it', async ({ page, browser }) => {
  const teammatePage = await browser.newPage();

  const inviteCode = await test.step('the first rider creates a team', async () => {
    await signInByEmail(page, 'ada@example.test');
    await getButton(page, /Create a team/).click();
    await page.getByLabel('Team name').fill('Hill Club');
    await getButton(page, 'Create team').click();
    await completeProfile(page, 'Ada');
    const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();
    await getButton(page, 'Back').click();
    return code;
  });

  await test.step('the second rider joins it', async () => {
    await signInByEmail(teammatePage, 'ben@example.test');
    await getButton(teammatePage, /Join a team/).click();
    await teammatePage.getByLabel('Invite code').fill(inviteCode);
    await getButton(teammatePage, 'Join team').click();
    await completeProfile(teammatePage, 'Ben');
    await openTeamChannel(teammatePage);
  });

  await test.step('the first rider records and saves a ride', async () => {
    await openTab(page, 'Ride');
    await pairSimulatedSensors(page);
    await setSimulationSpeed(page, 60);
    await getButton(page, 'Start').click();
    await page.getByLabel(/^Distance: [1-9]/).waitFor({ timeout: 120_000 });
    await setSimulationSpeed(page, 1);
    await holdStop(page);
    await page.getByLabel('Ride name').fill('First ride');
    await getButton(page, 'Save ride').click();
    await page.getByRole('heading', { name: 'Chapeau!' }).waitFor();
    await getButton(page, 'Done').click();
    await expect(getButton(page, /First ride/)).toContainText('TSS');
  });

  await test.step('they exchange messages', async () => {
    await openTeamChannel(page);
    await sendMessage(page, 'Back from the hills');
    await expect(getVisibleText(teammatePage, 'Back from the hills')).toBeVisible();

    await sendMessage(teammatePage, 'Well ridden');
    await expect(getVisibleText(page, 'Well ridden')).toBeVisible();
  });
});
