import { applyUnsentRideWrites } from './localRides.ts';

const olderRide = { id: 'older', title: 'Hill reps', startedAt: '2027-01-02T09:00:00.000Z' };
const newerRide = { id: 'newer', title: null, startedAt: '2027-01-03T09:00:00.000Z' };

const createEntry = (payload, errorCode = null) => ({ payload, errorCode });

function applyWrites(writes) {
  return applyUnsentRideWrites([olderRide], { uploads: [], renames: [], deletions: [], ...writes });
}

test('an unsent ride is listed as pending, in order of start', () => {
  expect(applyWrites({ uploads: [createEntry(newerRide)] })).toMatchObject([
    { id: 'newer', syncState: 'pending' },
    { id: 'older', syncState: 'synced' },
  ]);
});

test('a ride that arrived before its confirmation is listed once', () => {
  expect(applyWrites({ uploads: [createEntry(olderRide)] })).toHaveLength(1);
});

test('the last rename decides the title, also when it clears it', () => {
  const renames = ['Intervals', null].map((title) => createEntry({ id: 'older', title }));

  expect(applyWrites({ renames })).toMatchObject([{ title: null }]);
});

test('a pending deletion hides the ride', () => {
  expect(applyWrites({ deletions: [createEntry({ id: 'older' })] })).toEqual([]);
});

test('a failed deletion shows the ride with the failure', () => {
  expect(applyWrites({ deletions: [createEntry({ id: 'older' }, 'forbidden')] })).toMatchObject([
    { syncState: 'failed', syncErrorCode: 'forbidden' },
  ]);
});
