import { buildSegment, buildWorkout } from '#test/builders/plans.ts';
import { buildFix } from '#test/builders/recording.ts';
import {
  buildFlatCourse,
  buildLine,
  buildRoute,
  simulatePositions,
} from '#test/builders/routeRides.ts';
import { createHeadlessPhone } from '#test/support/app/headlessPhone.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

const LAP = '0,0 0,500 500,500 500,0';
const route = buildRoute(buildFlatCourse(buildLine(`${LAP} ${LAP} ${LAP} 0,0`)));
const workout = buildWorkout({ segments: [buildSegment(60, 50), buildSegment(90, 120)] });

let phone, recording;
beforeEach(async () => {
  phone = await createHeadlessPhone(server);
  recording = await phone.getRecording();
  await recording.settings.setState({ speaksCues: true });
});

async function startRide(selection) {
  await recording.updateSelection(selection);
  await recording.startRide();
}

async function ridePath(path) {
  for (const { lat, lon } of simulatePositions(buildLine(path))) {
    const fix = buildFix(phone.clock.getTimeMs(), 0, { lat, lon });
    phone.clock.advanceTime(1000);
    await phone.native.location.deliverFixes([fix]);
  }
}

const getWorkoutProgress = () => recording.store.getState().workoutProgress;

describe('the workout clock', () => {
  it('stops during a manual pause', async () => {
    await startRide({ workout });
    await phone.rideFor(20);
    await recording.pauseRide();

    await phone.rideFor(100);

    expect(getWorkoutProgress()).toMatchObject({ segmentIndex: 0, remainingS: 40 });
  });

  it('runs during an auto-pause', async () => {
    await startRide({ workout });

    for (let second = 0; second < 60; second += 1) {
      const fix = buildFix(phone.clock.getTimeMs(), 0, { speedMs: 0 });
      phone.clock.advanceTime(1000);
      await phone.native.location.deliverFixes([fix]);
    }

    expect(recording.store.getState().status).toBe('autoPaused');
    expect(getWorkoutProgress()).toMatchObject({ segmentIndex: 1, remainingS: 90 });
  });

  it('starts when the workout is chosen during a ride', async () => {
    await recording.startRide();
    await phone.rideFor(100);

    await recording.updateSelection({ workout });

    expect(getWorkoutProgress()).toMatchObject({ segmentIndex: 0, remainingS: 60 });
  });

  it('continues when the running workout is chosen again', async () => {
    await startRide({ workout });
    await phone.rideFor(20);

    await recording.updateSelection({ workout: { ...workout } });

    expect(getWorkoutProgress()).toMatchObject({ remainingS: 40 });
  });

  it('continues from a skipped-to segment after crash recovery', async () => {
    await startRide({ workout });
    await recording.seekWorkout('skip');
    await phone.rideFor(30);

    recording = await phone.restartProcess(600_000);
    await recording.resumeRide();

    expect(getWorkoutProgress()).toMatchObject({ segmentIndex: 1, remainingS: 60 });
  });
});

describe('cues', () => {
  const WORKOUT_CUES = [
    '1 minute at 50 per cent.',
    '1 minute 30 seconds at 120 per cent.',
    'Workout complete.',
  ];

  it('come from sensor packets alone on an indoor ride', async () => {
    const pedalFor = await phone.pairSensors();
    recording.settings.setState({ isIndoor: true });
    await startRide({ workout });

    await pedalFor(160);

    expect(phone.native.cues.spokenTexts).toEqual(WORKOUT_CUES);
  });

  it('continue, once each, when the system restarts the process in the background', async () => {
    await startRide({ workout });
    phone.native.appState.setForeground(false);
    await phone.rideFor(58);

    await phone.restartProcess();
    await phone.rideFor(100);

    expect(phone.native.cues.spokenTexts).toEqual(WORKOUT_CUES);
  });

  it('only vibrate while spoken cues are off', async () => {
    recording.settings.setState({ speaksCues: false });
    await startRide({ workout });

    await phone.rideFor(160);

    expect(phone.native.cues).toMatchObject({ vibrationCount: 3, spokenTexts: [] });
  });

  it('announce leaving and rejoining the route', async () => {
    await startRide({ route });

    await ridePath('0,0 0,800 0,500 200,500');

    expect(phone.native.cues.spokenTexts).toEqual(['On route.', 'Off route.', 'On route.']);
  });

  it('ignore the route during a manual pause', async () => {
    await startRide({ route });
    await recording.pauseRide();

    await ridePath('0,0 -300,0');

    expect(phone.native.cues.vibrationCount).toBe(0);
  });
});

describe('the route position', () => {
  it('stays on its lap after crash recovery further along', async () => {
    await startRide({ route });
    await ridePath(`${LAP} 0,0 0,200`);

    recording = await phone.restartProcess(60_000);
    await recording.resumeRide();
    await ridePath('300,500 350,500');

    expect(recording.store.getState().routeProgress.distanceM).toBeCloseTo(2850, -1);
  });

  it('returns to the first lap when the route is chosen again', async () => {
    await startRide({ route });
    await ridePath(`${LAP} 0,0`);

    await recording.updateSelection({ route });
    await ridePath('0,0 0,100');

    expect(recording.store.getState().routeProgress.distanceM).toBeCloseTo(100, -1);
  });
});

describe('the selection', () => {
  it('survives a restart before Start', async () => {
    await recording.updateSelection({ route, workout });
    await new Promise(setImmediate);

    recording = await phone.restartProcess();

    expect(recording.selection.getState()).toEqual({ route, workout });
  });

  it('applies to one ride only', async () => {
    await startRide({ route, workout });
    await recording.discardRide();

    await recording.startRide();

    expect(recording.store.getState()).toMatchObject({ route: null, workout: null });
  });

  it('does not change a ride that is waiting to be saved', async () => {
    await startRide({ workout });
    await recording.stopRide();

    await recording.updateSelection({ workout: buildWorkout() });

    expect(recording.store.getState().stoppedRide.workoutId).toBe(workout.id);
  });

  it('switches to outdoors for a route', async () => {
    recording.settings.setState({ isIndoor: true });

    await startRide({ route });

    expect(recording.store.getState()).toMatchObject({ route, details: { isIndoor: false } });
  });

  it('is erased on leaving the team', async () => {
    await recording.updateSelection({ route, workout });

    await (await phone.getAccount()).lifecycle.emitTeamLeft();

    expect(recording.selection.getState()).toEqual({ route: null, workout: null });
  });
});
