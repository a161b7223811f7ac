import { useStore } from 'zustand';

import type { RecordingSettings } from '#mobile/lib/services/recording/recordingService.ts';
import type { RecordingState } from '#mobile/lib/services/recording/recordingState.ts';

import { useAccount } from './useAccount.ts';

/** The state changes several times a second, so select only what the component shows. */
export function useRecording<Value>(selectValue: (state: RecordingState) => Value): Value {
  return useStore(useAccount().recording.store, selectValue);
}

export function useRecordingSettings(): RecordingSettings {
  return useStore(useAccount().recording.settings);
}
