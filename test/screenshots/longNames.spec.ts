import { createLongNamesTeam } from '#test/builders/longNames.ts';
import { captureScreen, scrollToCenter, scrollToHeading } from '#test/support/browser/capture.ts';
import {
  getButton,
  openLink,
  openTab,
  previewServer,
  signInByEmail,
  test,
} from '#test/support/browser/fixtures.ts';

let team: Awaited<ReturnType<typeof createLongNamesTeam>>;

test.beforeEach(async ({ page }) => {
  team = await createLongNamesTeam(previewServer, process.env.TZ);
  await signInByEmail(page, team.adminEmail);
});

test('Long names in tabs and linked screens', async ({ page }) => {
  await captureScreen(page, 'Home', 'long');
  await scrollToHeading(page, 'Coming up');
  await captureScreen(page, 'Home', 'long-events');

  for (const tabName of ['Chat', 'Routes', 'Profile']) {
    await openTab(page, tabName);
    await captureScreen(page, tabName, 'long');
  }

  const pathsByScreenName = {
    Team: 'team',
    Leaderboards: 'leaderboards',
    Badges: 'badges',
    Calendar: 'events',
    EventDetail: `events/${team.eventId}`,
    LiveGroup: `live/${team.routeId}`,
    RouteDetail: `routes/${team.routeId}`,
    RideHistory: 'rides',
    RideDetail: `rides/${team.rideId}`,
  };
  for (const [screenName, path] of Object.entries(pathsByScreenName)) {
    await openLink(page, path);
    await captureScreen(page, screenName, 'long');
    await getButton(page, 'Back').click();
  }

  await openLink(page, pathsByScreenName.RideDetail);
  await scrollToCenter(page.getByText('Effort', { exact: true }));
  await captureScreen(page, 'RideDetail', 'long-points');
});

test('Long names in chat', async ({ page }) => {
  await openLink(page, `chats/${team.teamChatId}`);
  await captureScreen(page, 'ChatThread', 'long-events');
  await getButton(page, 'Back').click();

  await openLink(page, `chats/${team.groupId}`);
  await captureScreen(page, 'ChatThread', 'long');
  await getButton(page, 'Chat details').click();
  await captureScreen(page, 'ChatDetails', 'long');
  await getButton(page, /Wolfeschlegel/).click();
  await captureScreen(page, 'ChatDetails', 'long-member');
});

test('Long names in coaching', async ({ page }) => {
  await getButton(page, /^Team plans/).click();
  await captureScreen(page, 'TeamPlans', 'long');
  await getButton(page, /^Plan of Wolfeschlegel/).click();
  await scrollToCenter(getButton(page, /^Threshold over-unders/));
  await captureScreen(page, 'PlanEditor', 'long');
  await getButton(page, /^Threshold over-unders/).click();
  await captureScreen(page, 'PlanEditor', 'long-workout');
  await getButton(page, 'Edit').click();
  await scrollToCenter(getButton(page, 'Add intervals'));
  await captureScreen(page, 'EditPlannedWorkout', 'long');
});

test('Long names in a workout and its ride', async ({ page }) => {
  await getButton(page, 'Join ride').click();
  await captureScreen(page, 'Ride', 'long-joined');

  await openLink(page, 'plan');
  await getButton(page, /^Threshold over-unders/).click();
  await captureScreen(page, 'Workout', 'long');
  await getButton(page, /^Start/).click();
  await scrollToCenter(getButton(page, 'Remove workout'));
  await captureScreen(page, 'Ride', 'long-ready');

  await getButton(page, 'Start').click();
  await getButton(page, 'Skip segment').waitFor();
  await captureScreen(page, 'Ride', 'long');
});
