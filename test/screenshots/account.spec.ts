import { captureScreen } from '#test/support/browser/capture.ts';
import {
  getButton,
  openPreview,
  openPreviewAs,
  openTab,
  previewServer,
  test,
} from '#test/support/browser/fixtures.ts';

test('Sign-in and onboarding', async ({ page }, { project }) => {
  const email = `${project.name}@example.test`;
  await openPreview(page);
  await getButton(page, 'Email me a code').waitFor();
  await captureScreen(page, 'SignIn');

  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Sign-in code').fill('482');
  await captureScreen(page, 'SignInCode');

  await page.getByLabel('Sign-in code').fill(await previewServer.getSignInCode(email));
  await getButton(page, /Join a team/).waitFor();
  await captureScreen(page, 'TeamChoice');

  await getButton(page, 'Manage account').click();
  await getButton(page, /^Contact/).waitFor();
  await captureScreen(page, 'Account');
  await getButton(page, 'Back').click();

  await getButton(page, /Join a team/).click();
  await page.getByLabel('Invite code').fill('ABCD-2345');
  await getButton(page, 'Join team').click();
  await page.getByText('No team has that code').waitFor();
  await captureScreen(page, 'JoinTeam');

  await getButton(page, 'Back').click();
  await getButton(page, /Create a team/).click();
  await page.getByLabel('Team name').fill('Vélo Club des Grimpeurs du Dimanche');
  await captureScreen(page, 'CreateTeam');

  await getButton(page, 'Create team').click();
  await page.getByLabel('Name', { exact: true }).fill('Annelies Featherstonehaugh');
  await captureScreen(page, 'ProfileSetup');

  await getButton(page, 'Continue').click();
  await getButton(page, 'Share invite').waitFor();
  await captureScreen(page, 'Team', 'new');
});

test('Profile, settings and team', async ({ page }) => {
  await openPreviewAs(page, 'admin');
  await openTab(page, 'Profile');
  await getButton(page, /^Team.*members/).waitFor();
  await captureScreen(page, 'Profile', 'admin');

  await getButton(page, /^Team/).click();
  await captureScreen(page, 'Team');

  await getButton(page, /Tomás Ferreira/).click();
  await captureScreen(page, 'Team', 'member');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'Settings');

  await getButton(page, 'Edit profile').click();
  await page.getByLabel('FTP', { exact: true }).fill('900');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'EditProfile');
});

test('Export and deletion', async ({ page }) => {
  await openPreviewAs(page, 'admin');
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await getButton(page, /^Contact/).waitFor();
  await page.getByText(/^Bunchline \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'Settings', 'end');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').waitFor();
  await captureScreen(page, 'DeleteAccount');
});
