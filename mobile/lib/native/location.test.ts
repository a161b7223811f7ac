import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { locationAdapter } from './location.ts';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const coords = {
  latitude: 45,
  longitude: 6,
  altitude: 400,
  accuracy: 45,
  altitudeAccuracy: 8,
  speed: -1,
};

/** Resolves with the fixes that the task passes on for an event with this body. */
function runTask(body) {
  locationAdapter.defineTask(async (fixes) => fixes);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask(body);
}

beforeEach(() => jest.clearAllMocks());

it('starts the defined task at 1 Hz, with a foreground service and no automatic pauses', async () => {
  locationAdapter.defineTask(jest.fn());
  await locationAdapter.startUpdates({ title: 'Title', body: 'Body' });

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.Fitness,
    showsBackgroundLocationIndicator: true,
    deferredUpdatesDistance: 0,
    deferredUpdatesInterval: { ios: 0, android: 3000 }[Platform.OS],
    foregroundService: expect.objectContaining({
      notificationTitle: 'Title',
      notificationBody: 'Body',
      killServiceOnDestroy: false,
    }),
  });
});

it('passes fixes on unfiltered', async () => {
  expect(await runTask({ data: { locations: [{ timestamp: 1500, coords }] } })).toEqual([
    { timeMs: 1500, lat: 45, lon: 6, altM: 400, accuracyM: 45, speedMs: -1 },
  ]);
});

it('omits an altitude that iOS marks as invalid', async () => {
  const locations = [{ timestamp: 0, coords: { ...coords, altitudeAccuracy: -1 } }];

  expect(await runTask({ data: { locations } })).toMatchObject([{ altM: null }]);
});

it('treats an error event as an empty batch', async () => {
  expect(await runTask({ data: null, error: { code: 0, message: 'unknown' } })).toEqual([]);
});

it.each([true, false])('stops updates only if they have started (%s)', async (hasStarted) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
  await locationAdapter.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(hasStarted ? 1 : 0);
});

it.each([
  { expected: 'servicesOff', isEnabled: false },
  { expected: 'undetermined', foreground: { granted: false, canAskAgain: true } },
  { expected: 'denied', foreground: { granted: false, canAskAgain: false } },
  { expected: 'approximate', foreground: { granted: true, ios: { accuracy: 'reduced' } } },
  { expected: 'approximate', foreground: { granted: true, android: { accuracy: 'coarse' } } },
  { expected: 'whileInUse', background: { granted: false } },
  { expected: 'always' },
])('reports access as $expected', async ({ expected, isEnabled, foreground, background }) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled ?? true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground ?? { granted: true });
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background ?? { granted: true });

  expect(await locationAdapter.getAccess()).toBe(expected);
});
