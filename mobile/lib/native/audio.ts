import {
  AudioModule,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';

import { releaseAudioSession, setAudioMode } from './audioSession.ts';

interface RecordingStatus {
  /** False once a call or another app has taken the microphone. */
  isRecording: boolean;
  durationS: number;
  /** Decibels relative to full scale, from -160 to 0. */
  levelDb: number;
}

/** Exactly one call of `stop` or `discard` releases the microphone. */
export interface AudioRecording {
  getStatus: () => RecordingStatus;
  /** Resolves with the URI of a temporary file. */
  stop: () => Promise<string>;
  discard: () => Promise<void>;
}

export interface PlaybackStatus {
  state: 'playing' | 'paused' | 'finished' | 'failed';
  positionS: number;
}

export interface AudioPlayback {
  pause: () => void;
  resume: () => void;
  seekTo: (positionS: number) => Promise<void>;
  setRate: (rate: number) => void;
  release: () => void;
}

export interface AudioAdapter {
  hasMicrophonePermission: () => Promise<boolean>;
  requestMicrophonePermission: () => Promise<boolean>;
  startRecording: (maxDurationS: number) => Promise<AudioRecording>;
  startPlayback: (
    uri: string,
    listener: (status: PlaybackStatus) => void,
  ) => Promise<AudioPlayback>;
}

/** AAC in an .m4a file on both platforms: 2.4 MB for five minutes. */
const VOICE_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const SILENCE_DB = -160;
const PLAYBACK_UPDATE_INTERVAL_MS = 100;

async function startRecording(maxDurationS: number): Promise<AudioRecording> {
  // useAudioRecorder is the only factory, and would tie the recording to a mounted component.
  const recorder = new AudioModule.AudioRecorder(VOICE_OPTIONS);

  async function releaseRecorder(): Promise<void> {
    recorder.release();
    await setAudioMode(false);
    await releaseAudioSession();
  }

  async function stop(): Promise<string> {
    const { uri } = recorder;
    await recorder.stop().finally(releaseRecorder);
    if (!uri) {
      throw new Error('AudioRecorder.uri is empty after recording');
    }
    return uri;
  }

  try {
    await setAudioMode(true);
    // Unlike the constructor, this call applies the `ios` and `android` options.
    await recorder.prepareToRecordAsync(VOICE_OPTIONS);
    recorder.record({ forDuration: maxDurationS });
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      return { isRecording, durationS: durationMillis / 1000, levelDb: metering };
    },
    stop,
    discard: async () => new File(await stop()).delete(),
  };
}

export const audioAdapter: AudioAdapter = {
  hasMicrophonePermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).granted,
  startRecording,
  async startPlayback(uri, listener) {
    await setAudioMode(false);
    const player = createAudioPlayer({ uri }, { updateInterval: PLAYBACK_UPDATE_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      const positionS = status.currentTime;
      if (status.error || status.didJustFinish) {
        listener({ state: status.error ? 'failed' : 'finished', positionS });
      } else {
        listener({ state: status.playing || status.isBuffering ? 'playing' : 'paused', positionS });
      }
    });
    player.play();
    return {
      pause: () => player.pause(),
      resume: () => player.play(),
      // Both tolerances are infinite by default on iOS.
      seekTo: (positionS) => player.seekTo(positionS, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate),
      release() {
        subscription.remove();
        player.pause();
        player.release();
      },
    };
  },
};
