import { createStore, type StoreApi } from 'zustand';

import type { AudioAdapter, AudioPlayback, PlaybackStatus } from '#mobile/lib/native/audio.ts';

import type { MediaFiles } from './mediaFiles.ts';

const RATE_STEP = 0.5;
const MAX_RATE = 2;

interface VoicePlayerState {
  /** The one message that `status` and `positionS` describe. */
  mediaPath: string | null;
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  positionS: number;
}

export interface VoicePlayer {
  store: StoreApi<VoicePlayerState>;
  /** The playback speed, which carries over to the next message. */
  rate: StoreApi<number>;
  /** Plays, pauses or resumes a message, and stops any other. Rejects if the download fails. */
  togglePlayback: (mediaPath: string) => Promise<void>;
  stopPlayback: () => void;
  seekTo: (positionS: number) => Promise<void>;
  selectNextRate: () => void;
}

export const IDLE_PLAYER_STATE: VoicePlayerState = {
  mediaPath: null,
  status: 'idle',
  positionS: 0,
};

export function createVoicePlayer(
  audio: AudioAdapter,
  { loadMediaUri }: Pick<MediaFiles, 'loadMediaUri'>,
): VoicePlayer {
  const store = createStore(() => IDLE_PLAYER_STATE);
  const rate = createStore(() => 1);
  let playback: AudioPlayback | null = null;
  let pendingStart: AbortController | null = null;

  function stopPlayback(): void {
    pendingStart?.abort();
    playback?.release();
    playback = null;
    store.setState(IDLE_PLAYER_STATE);
  }

  function handleStatus(mediaPath: string, { state, positionS }: PlaybackStatus): void {
    if (state === 'finished' || state === 'failed') {
      stopPlayback();
    }
    if (state !== 'finished') {
      store.setState({ mediaPath, status: state, positionS });
    }
  }

  async function startPlayback(mediaPath: string, signal: AbortSignal): Promise<void> {
    store.setState({ mediaPath, status: 'loading' });
    const uri = await loadMediaUri('voice', mediaPath);
    if (signal.aborted) {
      return;
    }
    const newPlayback = await audio.startPlayback(uri, (status) => handleStatus(mediaPath, status));
    if (signal.aborted) {
      newPlayback.release();
      return;
    }
    playback = newPlayback;
    playback.setRate(rate.getState());
    store.setState({ status: 'playing' });
  }

  return {
    store,
    rate,
    stopPlayback,
    async seekTo(positionS) {
      await playback?.seekTo(positionS);
    },
    selectNextRate() {
      rate.setState((currentRate) => (currentRate < MAX_RATE ? currentRate + RATE_STEP : 1));
      playback?.setRate(rate.getState());
    },
    async togglePlayback(mediaPath) {
      const state = store.getState();
      if (playback && state.mediaPath === mediaPath) {
        return state.status === 'playing' ? playback.pause() : playback.resume();
      }
      stopPlayback();
      pendingStart = new AbortController();
      const { signal } = pendingStart;
      await startPlayback(mediaPath, signal).catch((error: unknown) => {
        if (!signal.aborted) {
          stopPlayback();
          throw error;
        }
      });
    },
  };
}
