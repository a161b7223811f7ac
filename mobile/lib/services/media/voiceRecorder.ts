import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { clampNumber } from '@bunchline/core/clampNumber.ts';
import { VOICE_DURATION_S } from '@bunchline/core/contract/media.ts';
import { MAX_WAVEFORM_LENGTH } from '@bunchline/core/contract/messages.ts';
import { AppError } from '#mobile/lib/errors.ts';
import type { AppStateAdapter } from '#mobile/lib/native/appState.ts';
import type { AudioAdapter, AudioRecording } from '#mobile/lib/native/audio.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';

import type { MediaDraft, MediaFiles } from './mediaFiles.ts';
import { convertToLoudness, resampleWaveform } from './waveform.ts';

const SAMPLE_INTERVAL_MS = 100;

interface VoiceRecorderState {
  /** `stopped`: the time limit or an interruption ended the recording, which can still be sent. */
  status: 'idle' | 'recording' | 'stopped';
  durationS: number;
}

/** The methods run in the order of their calls, so `finishRecording` may follow a pending start. */
export interface VoiceRecorder {
  store: StoreApi<VoiceRecorderState>;
  /** Does not record after the system's permission prompt, which takes the finger off the button. */
  startRecording: () => Promise<'started' | 'permissionGranted' | 'permissionDenied'>;
  /** Resolves with null if nothing was being recorded. */
  finishRecording: () => Promise<MediaDraft | 'tooShort' | null>;
  cancelRecording: () => Promise<void>;
}

interface VoiceRecorderContext {
  native: { audio: AudioAdapter; appState: AppStateAdapter };
  reportError: (error: unknown) => void;
}

const IDLE_STATE: VoiceRecorderState = { status: 'idle', durationS: 0 };

export function createVoiceRecorder(
  { native: { audio, appState }, reportError }: VoiceRecorderContext,
  mediaFiles: Pick<MediaFiles, 'storeDraftFile' | 'discardDraft'>,
): VoiceRecorder {
  const store = createStore(() => IDLE_STATE);
  const mutex = new Mutex();
  let capture: { recording: AudioRecording; stopMonitoring: Unsubscribe } | null = null;
  let loudnessSamples: number[] = [];
  let draft: MediaDraft | null = null;

  /** Returns whether the recording continues. A stopped recorder reports a duration of 0. */
  function sampleRecording(recording: AudioRecording): boolean {
    const { isRecording, durationS, levelDb } = recording.getStatus();
    loudnessSamples.push(convertToLoudness(levelDb));
    store.setState((state) => ({
      durationS: clampNumber(durationS, state.durationS, VOICE_DURATION_S.max),
    }));
    return isRecording && durationS < VOICE_DURATION_S.max;
  }

  /** Releases the microphone, and sets `draft` unless the recording is too short. */
  async function stopCapture(): Promise<void> {
    if (!capture) {
      return;
    }
    const { recording, stopMonitoring } = capture;
    capture = null;
    stopMonitoring();
    sampleRecording(recording);
    const { durationS } = store.getState();
    try {
      if (durationS < VOICE_DURATION_S.min) {
        await recording.discard();
        return;
      }
      draft = {
        kind: 'voice',
        mediaId: await mediaFiles.storeDraftFile('voice', await recording.stop()),
        durationS: Math.round(durationS),
        waveform: resampleWaveform(loudnessSamples, MAX_WAVEFORM_LENGTH),
      };
    } finally {
      store.setState(draft ? { status: 'stopped', durationS: Math.round(durationS) } : IDLE_STATE);
    }
  }

  function monitorRecording(recording: AudioRecording): Unsubscribe {
    function stopUnless(shouldContinue: boolean): void {
      if (!shouldContinue) {
        mutex.runExclusive(stopCapture).catch(reportError);
      }
    }
    const timer = setInterval(() => stopUnless(sampleRecording(recording)), SAMPLE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(stopUnless);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  async function takeDraft(): Promise<MediaDraft | null> {
    await stopCapture();
    const takenDraft = draft;
    draft = null;
    store.setState(IDLE_STATE);
    return takenDraft;
  }

  return {
    store,
    startRecording: () =>
      mutex.runExclusive(async () => {
        if (store.getState().status !== 'idle') {
          return 'started';
        }
        if (!(await audio.hasMicrophonePermission())) {
          const isGranted = await audio.requestMicrophonePermission();
          return isGranted ? 'permissionGranted' : 'permissionDenied';
        }
        const recording = await audio
          .startRecording(VOICE_DURATION_S.max)
          .catch((error: unknown) => {
            throw new AppError('microphone_unavailable', String(error));
          });
        loudnessSamples = [];
        capture = { recording, stopMonitoring: monitorRecording(recording) };
        store.setState({ status: 'recording' });
        return 'started';
      }),
    finishRecording: () =>
      mutex.runExclusive(async () =>
        store.getState().status === 'idle' ? null : ((await takeDraft()) ?? 'tooShort'),
      ),
    cancelRecording: () =>
      mutex.runExclusive(async () => {
        const cancelledDraft = await takeDraft();
        if (cancelledDraft) {
          await mediaFiles.discardDraft(cancelledDraft);
        }
      }),
  };
}
