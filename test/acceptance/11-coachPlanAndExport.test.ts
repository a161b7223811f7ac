import { act, screen, waitFor } from '@testing-library/react-native';

import { buildSegment, buildWorkout, publishPlan } from '#test/builders/plans.ts';
import { createTeam } from '#test/builders/teams.ts';
import { pressButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { addLibraryWorkout, getWeekStartAt, openPlanEditor } from '#test/support/app/planning.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { parseZwo } from '#test/support/workoutParsers.ts';

const server = setUpServerProcess();
const weekStart = getWeekStartAt(0);
const workout = buildWorkout({
  title: 'Hills & <kicks>',
  segments: [buildSegment(600, 75, 'Settle'), buildSegment(40, 120, 'Kick')],
});

let coach, rider;
beforeEach(async () => {
  const team = await createTeam(server);
  coach = await team.addMember({ role: 'coach', displayName: 'Cy Coach' });
  rider = await team.addMember({ displayName: 'Rae Rider', ftpW: 250 });
});

async function openPublishedWorkout() {
  await publishPlan(coach, [rider], weekStart, [workout]);
  const phone = await launchSignedIn(server, rider);
  await pressButton(/^This week/);
  await pressButton(workout.title);
  return phone;
}

test('a coach publishes a plan and the rider sees it', async () => {
  const coachPhone = await launchSignedIn(server, coach);
  await openPlanEditor('Rae Rider');
  await addLibraryWorkout('Tuesday', 'Sweet spot 3 × 12');
  await pressButton('Publish');
  await screen.findByText('Published to 1 rider');
  coachPhone.killApp();

  await launchSignedIn(server, rider);
  await pressButton(/^This week/);
  expect(await screen.findByText('Sweet spot 3 × 12')).toBeOnTheScreen();
});

test("the rider's notification opens the published week", async () => {
  const { notifications } = (await launchSignedIn(server, rider)).native;
  await screen.findByText('No plan yet — ask your coach.');

  await publishPlan(coach, [rider], getWeekStartAt(1), [workout]);
  await waitFor(() => expect(notifications.history).toHaveLength(1));
  act(() => notifications.tapNotification(notifications.history[0]));
  expect(await screen.findByText(workout.title)).toBeOnTheScreen();
});

test("the rider's week is read-only", async () => {
  await publishPlan(coach, [rider], weekStart, [workout]);
  await launchSignedIn(server, rider);

  await pressButton(/^This week/);
  expect(await screen.findByText(/^Read-only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Add workout|Publish/ })).not.toBeOnTheScreen();
});

test("a workout shows its targets in the rider's watts", async () => {
  await openPublishedWorkout();

  expect(await screen.findByText('300 W')).toBeOnTheScreen();
});

test('exporting to Zwift shares a valid .zwo file', async () => {
  const { files } = (await openPublishedWorkout()).native;

  await pressButton('Export workout');
  await pressButton(/^Zwift/);
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  const [{ name, content }] = files.sharedFiles;
  expect(name).toMatch(/\.zwo$/);
  const { title, segments } = workout;
  expect(parseZwo(content.toString())).toMatchObject({ title, segments });
});
