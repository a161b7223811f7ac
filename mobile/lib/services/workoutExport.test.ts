import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { createFakeClock } from '@bunchline/test/fakes/clock.ts';
import { FakeFiles } from '@bunchline/test/fakes/device/files.ts';
import { parseFitWorkout, parseZwo } from '@bunchline/test/support/workoutParsers.ts';

import { createFileService } from './files/fileService.ts';
import { shareWorkouts } from './workoutExport.ts';

const SPECIAL_TITLE = '../40/20 & <côtes> 🚴';
const segments = [{ label: 'On', durationS: 40, targetPctFtp: 120 }];

function buildWorkout(date, title) {
  return { id: randomUUID(), date, title, note: '', segments };
}

async function getSharedFile(workouts, format) {
  const adapter = new FakeFiles();
  const files = createFileService(adapter, null, 'user');
  await shareWorkouts({ files, clock: createFakeClock() }, workouts, format);
  return adapter.sharedFiles[0];
}

const week = [buildWorkout('2027-03-11', 'Tempo'), buildWorkout('2027-03-09', SPECIAL_TITLE)];

test.each(['zwo', 'txt', 'fit'])('one workout is shared as a .%s file', async (format) => {
  const { name } = await getSharedFile([buildWorkout('2027-03-09', SPECIAL_TITLE)], format);

  expect(name).toBe(`2027-03-09 .. 40 20 & côtes.${format}`);
});

test('a week is shared as an archive with a file for each workout', async () => {
  const { name, content } = await getSharedFile(week, 'txt');

  expect(name).toBe('Workouts from 2027-03-09.zip');
  expect(Object.keys(unzipSync(content))).toEqual([
    '2027-03-11 Tempo.txt',
    '2027-03-09 .. 40 20 & côtes.txt',
  ]);
});

test.each([
  { format: 'zwo', parseEntry: (bytes) => parseZwo(strFromU8(bytes)) },
  { format: 'fit', parseEntry: parseFitWorkout },
])('an archived .$format file parses back to its workout', async ({ format, parseEntry }) => {
  const entries = Object.values(unzipSync((await getSharedFile(week, format)).content));

  expect(await parseEntry(entries[1])).toMatchObject({ title: SPECIAL_TITLE, segments });
});

test('two workouts with the same date and title are both archived', async () => {
  const workouts = [buildWorkout('2027-03-09', 'Commute'), buildWorkout('2027-03-09', 'Commute')];

  const { content } = await getSharedFile(workouts, 'zwo');

  expect(Object.keys(unzipSync(content))).toEqual([
    '2027-03-09 (1) Commute.zwo',
    '2027-03-09 (2) Commute.zwo',
  ]);
});
