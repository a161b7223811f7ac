import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getISODay } from 'date-fns/getISODay';

import {
  buildSegment,
  buildWorkout,
  fetchEditablePlan,
  fetchOwnWeek,
  publishPlan,
  saveDraft,
} from '#test/builders/plans.ts';
import { buildRideRequest } from '#test/builders/rides.ts';
import { createTeam } from '#test/builders/teams.ts';
import { fillField, pressButton, pressDialogButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { addLibraryWorkout, getWeekStartAt, openPlanEditor } from '#test/support/app/planning.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { waitForEmptyOutbox } from '#test/support/app/sync.ts';

const server = setUpServerProcess();
const weekStart = getWeekStartAt(0);
const todayIndex = getISODay(Date.now()) - 1;

let team, coach, rider;
beforeEach(async () => {
  team = await createTeam(server);
  coach = team.admin;
  rider = await team.addMember({ displayName: 'Rae Rider', ftpW: 250 });
});

const fetchPublishedTitles = async (user) =>
  (await fetchOwnWeek(user, weekStart)).workouts.map(({ title }) => title);
const fetchLibraryTitles = async () =>
  (await coach.get('/workouts')).body.items.map(({ title }) => title);
const waitForDraft = (draftWorkouts) =>
  waitFor(async () =>
    expect(await fetchEditablePlan(coach, rider, weekStart)).toMatchObject({ draftWorkouts }),
  );

async function launchEditor() {
  const phone = await launchSignedIn(server, coach);
  await openPlanEditor('Rae Rider');
  return phone;
}

describe('the grid', () => {
  test("publishes last week's plan to 25 riders in at most 10 taps", async () => {
    const riders = [rider];
    while (riders.length < 25) {
      riders.push(await team.addMember({ displayName: `Rider ${riders.length}` }));
    }
    await publishPlan(coach, riders, getWeekStartAt(-1), [buildWorkout({ title: 'Hill reps' })]);
    await launchSignedIn(server, coach);
    const pressSpy = jest.spyOn(fireEvent, 'press');

    await pressButton('Team plans');
    await pressButton('Copy last week');
    await pressButton('Publish to 25 riders');
    await screen.findByText('Published to 25 riders');
    expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(10);
    const titles = await Promise.all(riders.map(fetchPublishedTitles));
    expect(titles).toEqual(Array(25).fill(['Hill reps']));
  });

  test('publishes every draft at once', async () => {
    await saveDraft(coach, [coach, rider], weekStart, [buildWorkout({ title: 'Hill reps' })]);
    const phone = await launchSignedIn(server, coach);

    await pressButton('Team plans');
    await pressButton('Publish 2 drafts');
    await pressDialogButton(phone, 'Publish');
    await screen.findByText('Published to 2 riders');
    expect(await fetchPublishedTitles(rider)).toEqual(['Hill reps']);
  });

  test("opens a rider's performance", async () => {
    await launchSignedIn(server, coach);

    await pressButton('Team plans');
    await pressButton(/^Performance of Rae Rider/);
    expect(await screen.findByText(/^FTP 250/)).toBeOnTheScreen();
  });

  test('opens a chat with a rider', async () => {
    await launchSignedIn(server, coach);

    await pressButton('Team plans');
    await pressButton('Message Rae Rider');
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('builds a workout with a repeat', async () => {
    await launchEditor();
    await pressButton('Add workout on Friday');
    await pressButton('New workout');

    await fillField('Title', 'Kicks');
    await fillField('Note to the rider', 'Stay seated');
    await pressButton('Add intervals');
    await pressButton('Fewer repeats');
    await pressButton('Effort');
    await fillField('Minutes', '');
    await fillField('Seconds', '40');
    await fillField('Target', '120');
    await pressButton('Done');
    await screen.findByText('300 W');
    await pressButton('Save');

    const pair = [buildSegment(40, 120, 'Effort'), buildSegment(180, 50, 'Recover')];
    const segments = [buildSegment(600, 55, 'Warm-up'), ...pair, ...pair, ...pair];
    await waitForDraft([{ title: 'Kicks', note: 'Stay seated', day: 4, segments }]);
  });

  test('names the limits when the last segment is deleted', async () => {
    await launchEditor();
    await pressButton('Add workout on Friday');
    await pressButton('New workout');

    await pressButton('Options for Warm-up');
    await pressButton('Delete');
    expect(await screen.findByText(/1 to 200 segments/)).toBeOnTheScreen();
  });

  test("copies last week's workout and moves it to another day", async () => {
    await publishPlan(coach, [rider], getWeekStartAt(-1), [buildWorkout({ title: 'Hill reps' })]);
    await launchEditor();

    await pressButton('More options');
    await pressButton('Copy last week');
    await pressButton('Hill reps');
    await pressButton('Move to Sunday');
    await waitForDraft([{ title: 'Hill reps', day: 6 }]);
  });

  test('asks before an assigned week replaces a plan', async () => {
    await publishPlan(coach, [coach], weekStart);
    const phone = await launchEditor();
    await addLibraryWorkout('Monday', 'Long ride');

    await pressButton('Assign');
    await pressButton('Select all');
    await pressButton('Publish to 2 riders');
    const dialog = await pressDialogButton(phone, 'Replace');
    await screen.findByText('Published to 2 riders');
    expect(dialog.message).toBe('This week is already planned for Ada Admin.');
    expect(await fetchPublishedTitles(coach)).toEqual(['Long ride']);
  });
});

describe('edits made offline', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchEditor();
    await addLibraryWorkout('Monday', 'Endurance');
    await waitForDraft([{ title: 'Endurance' }]);
    await waitForEmptyOutbox(phone);
    act(() => phone.setOnline(false));
    await addLibraryWorkout('Tuesday', '40/20s');
    await addLibraryWorkout('Sunday', 'Long ride');
  });

  const editedWorkouts = [{ title: 'Endurance' }, { title: '40/20s' }, { title: 'Long ride' }];

  test('are sent after a restart', async () => {
    phone.killApp();
    phone.setOnline(true);
    phone.launchApp();

    await waitForDraft(editedWorkouts);
  });

  test('replace a newer version only when the coach says so', async () => {
    await saveDraft(coach, [rider], weekStart, [buildWorkout({ title: 'Newer' })]);
    act(() => phone.setOnline(true));
    await screen.findByText('Newer');

    await pressButton('Send mine anyway');
    await waitForDraft(editedWorkouts);
  });
});

describe('the library', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchSignedIn(server, coach);
    await pressButton('Team plans');
    await pressButton('Workout library');
    await pressButton('Long ride');
  });

  test('saves an edited workout', async () => {
    await fillField('Title', 'Sunday ride');
    await pressButton('Save');

    await waitFor(async () => expect(await fetchLibraryTitles()).toContain('Sunday ride'));
  });

  test('deletes a workout', async () => {
    await pressButton('Delete workout');
    await pressDialogButton(phone, 'Delete');

    await waitFor(async () => expect(await fetchLibraryTitles()).not.toContain('Long ride'));
  });
});

describe('Home', () => {
  async function launchWithWorkoutOn(day) {
    await publishPlan(coach, [rider], weekStart, [buildWorkout({ title: 'Hill reps', day })]);
    return launchSignedIn(server, rider);
  }

  test('says "Rest day" inside a published week', async () => {
    await launchWithWorkoutOn((todayIndex + 1) % 7);

    expect(await screen.findByText('Rest day')).toBeOnTheScreen();
  });

  test("opens the Ride tab with today's workout", async () => {
    await launchWithWorkoutOn(todayIndex);

    await pressButton('Start Hill reps');
    await screen.findByRole('tab', { name: /^Ride/, selected: true });
    expect(await screen.findByText(/Hill reps/)).toBeOnTheScreen();
  });

  test('marks the workout as done after a ride that is saved offline', async () => {
    const phone = await launchWithWorkoutOn(todayIndex);
    await screen.findByText('Hill reps');
    act(() => phone.setOnline(false));

    const { rides } = await phone.getAccount();
    const startedAt = new Date().toISOString();
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await act(() =>
      rides.saveRide({ id: randomUUID(), ...buildRideRequest({ startedAt, timeZone }) }),
    );
    expect(await screen.findByText(/^Done: 10.min/)).toBeOnTheScreen();
  });
});
