import type { Segment, Workout } from '#core/contract/plans.ts';

import { FIT_CYCLING_SPORT, writeFitFile, type FitMessage } from './fit.ts';

const WORKOUT_FILE_TYPE = 5;
const WORKOUT_MESSAGE_NUMBER = 26;
const WORKOUT_STEP_MESSAGE_NUMBER = 27;
const TIME_DURATION_TYPE = 0;
const POWER_TARGET_TYPE = 4;
/** Selects the custom range instead of a zone. */
const CUSTOM_TARGET_VALUE = 0;
const ACTIVE_INTENSITY = 0;

/** A head unit alerts whenever power is outside the range, so one value would alert constantly. */
const TARGET_MARGIN_PCT_FTP = 5;

function createWorkoutMessage({ title, segments }: Workout): FitMessage {
  return {
    number: WORKOUT_MESSAGE_NUMBER,
    fields: {
      sport: { number: 4, type: 'enum', value: FIT_CYCLING_SPORT },
      numValidSteps: { number: 6, type: 'uint16', value: segments.length },
      wktName: { number: 8, type: 'string', value: title },
    },
  };
}

function createStepMessage({ label, durationS, targetPctFtp }: Segment, index: number): FitMessage {
  // A custom power value of up to 1,000 is a percentage of FTP.
  const minPctFtp = targetPctFtp - TARGET_MARGIN_PCT_FTP;
  const maxPctFtp = targetPctFtp + TARGET_MARGIN_PCT_FTP;
  return {
    number: WORKOUT_STEP_MESSAGE_NUMBER,
    fields: {
      messageIndex: { number: 254, type: 'uint16', value: index },
      wktStepName: { number: 0, type: 'string', value: label },
      durationType: { number: 1, type: 'enum', value: TIME_DURATION_TYPE },
      durationValue: { number: 2, type: 'uint32', value: durationS * 1000 },
      targetType: { number: 3, type: 'enum', value: POWER_TARGET_TYPE },
      targetValue: { number: 4, type: 'uint32', value: CUSTOM_TARGET_VALUE },
      customTargetValueLow: { number: 5, type: 'uint32', value: minPctFtp },
      customTargetValueHigh: { number: 6, type: 'uint32', value: maxPctFtp },
      intensity: { number: 7, type: 'enum', value: ACTIVE_INTENSITY },
    },
  };
}

export function writeFitWorkout(workout: Workout, createdAtMs: number): Uint8Array {
  return writeFitFile({ fileType: WORKOUT_FILE_TYPE, id: workout.id, createdAtMs }, [
    createWorkoutMessage(workout),
    ...workout.segments.map(createStepMessage),
  ]);
}
