import type { StoreApi } from 'zustand';

import type { Segment } from '@bunchline/core/contract/plans.ts';
import { getTargetPowerW } from '@bunchline/core/workouts/targets.ts';
import { i18n } from '#mobile/lib/i18n/index.ts';
import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';

import { isRideInProgress, type RecordingState } from './recordingState.ts';

const t = i18n.getFixedT(null, 'guide', 'cues');

interface CueOptions {
  speaksCues: boolean;
  ftpW: number | null;
}

/** In whole words, because speech engines misread "min", "s" and "1:30". */
function describeDuration(durationS: number): string {
  const minutes = Math.floor(durationS / 60);
  const seconds = durationS % 60;
  return [
    minutes > 0 && t('minutes', { count: minutes }),
    seconds > 0 && t('seconds', { count: seconds }),
  ]
    .filter(Boolean)
    .join(' ');
}

function describeSegment({ label, durationS, targetPctFtp }: Segment, ftpW: number | null): string {
  const duration = describeDuration(durationS);
  const effort =
    ftpW === null
      ? t('effortInPercent', { duration, percent: targetPctFtp })
      : t('effortInWatts', { duration, watts: getTargetPowerW(targetPctFtp, ftpW) });
  return label ? t('labelledEffort', { label, effort }) : effort;
}

function getWorkoutCue(
  { workout, workoutProgress }: RecordingState,
  previous: RecordingState,
  getOptions: () => CueOptions,
): string | null {
  if (!workout || !workoutProgress) {
    return null;
  }
  const { segmentIndex } = workoutProgress;
  if (workout === previous.workout && segmentIndex === previous.workoutProgress?.segmentIndex) {
    return null;
  }
  const segment = workout.segments[segmentIndex];
  return segment ? describeSegment(segment, getOptions().ftpW) : t('workoutComplete');
}

function getRouteCue(state: RecordingState, previous: RecordingState): string | null {
  const status = state.routeProgress?.status;
  // A rider who has paused may well walk away from the route.
  if (!status || status === previous.routeProgress?.status || state.status === 'paused') {
    return null;
  }
  return status === 'approaching' ? null : t(status);
}

/** Vibrates, and optionally speaks, when the segment or the route status changes. */
export function subscribeToCues(
  { native, reportError }: Pick<DeviceContext, 'native' | 'reportError'>,
  store: StoreApi<RecordingState>,
  getOptions: () => CueOptions,
): void {
  store.subscribe((state, previous) => {
    if (!isRideInProgress(state.status)) {
      return;
    }
    const text = [getWorkoutCue(state, previous, getOptions), getRouteCue(state, previous)]
      .filter(Boolean)
      .join(' ');
    if (text) {
      native.cues.vibrate();
      if (getOptions().speaksCues) {
        native.cues.speakText(text, i18n.language).catch(reportError);
      }
    }
  });
}
