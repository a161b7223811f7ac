import JSZip from 'jszip';

import type { Workout } from '@bunchline/core/contract/plans.ts';
import { writeFitWorkout } from '@bunchline/core/formats/fitWorkout.ts';
import { writeIntervalsText } from '@bunchline/core/formats/intervalsText.ts';
import { writeZwo } from '@bunchline/core/formats/zwo.ts';
import { i18n } from '#mobile/lib/i18n/index.ts';

import type { AccountContext } from './account/accountContext.ts';
import { createFileName } from './files/fileName.ts';

export interface DatedWorkout extends Workout {
  /** YYYY-MM-DD. */
  date: string;
}

/** The file extension of each format. */
export const WORKOUT_FORMATS = ['zwo', 'txt', 'fit'] as const;
export type WorkoutFormat = (typeof WORKOUT_FORMATS)[number];

type WorkoutWriter = (workout: Workout, createdAtMs: number) => string | Uint8Array;

const WRITERS: Record<WorkoutFormat, WorkoutWriter> = {
  zwo: writeZwo,
  txt: writeIntervalsText,
  fit: writeFitWorkout,
};

/** The workouts of one date are numbered, so that equal titles give distinct file names. */
function getFileTitle(workout: DatedWorkout, workouts: readonly DatedWorkout[]): string {
  const sameDateWorkouts = workouts.filter(({ date }) => date === workout.date);
  return sameDateWorkouts.length > 1
    ? `${workout.date} (${sameDateWorkouts.indexOf(workout) + 1}) ${workout.title}`
    : `${workout.date} ${workout.title}`;
}

/** Opens the share sheet with the file of one workout, or with a ZIP archive of several. */
export async function shareWorkouts(
  { files, clock }: Pick<AccountContext, 'files' | 'clock'>,
  workouts: readonly DatedWorkout[],
  format: WorkoutFormat,
): Promise<void> {
  const workoutFiles = workouts.map((workout) => ({
    title: getFileTitle(workout, workouts),
    content: WRITERS[format](workout, clock.getTimeMs()),
  }));

  const [firstFile] = workoutFiles;
  if (firstFile && workoutFiles.length === 1) {
    await files.shareContent(firstFile.content, { title: firstFile.title, extension: format });
    return;
  }

  const archive = new JSZip();
  for (const { title, content } of workoutFiles) {
    archive.file(createFileName(title, format), content);
  }
  const [firstDate] = workouts.map(({ date }) => date).sort();
  await files.shareContent(await archive.generateAsync({ type: 'uint8array' }), {
    title: i18n.t('workoutExport:archiveName', { date: firstDate }),
    extension: 'zip',
  });
}
