import {
  AudioModule,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { audioAdapter } from './audio.ts';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', numberOfChannels: 2 } },
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));

let recorder, player;
beforeEach(() => {
  jest.clearAllMocks();
  recorder = {
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => undefined),
    release: jest.fn(),
  };
  player = { addListener: jest.fn(), play: jest.fn(), seekTo: jest.fn() };
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  createAudioPlayer.mockReturnValue(player);
});

it('records mono at 64 kbit/s with a native time limit', async () => {
  await audioAdapter.startRecording(300);

  expect(recorder.prepareToRecordAsync).toHaveBeenCalledWith({
    extension: '.m4a',
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  });
  expect(recorder.record).toHaveBeenCalledWith({ forDuration: 300 });
});

it('allows recording only until the recording stops, and always plays in silent mode', async () => {
  await (await audioAdapter.startRecording(300)).stop();

  expect(setAudioModeAsync.mock.calls.flat()).toMatchObject([
    { allowsRecording: true, playsInSilentMode: true },
    { allowsRecording: false, playsInSilentMode: true },
  ]);
});

it('deactivates the audio session after a recording on iOS only', async () => {
  await (await audioAdapter.startRecording(300)).stop();

  expect(setIsAudioActiveAsync.mock.calls).toEqual({ ios: [[false]], android: [] }[Platform.OS]);
});

it('releases the recorder when the microphone cannot be opened', async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('Session is busy'));

  await expect(audioAdapter.startRecording(300)).rejects.toThrow('Session is busy');
  expect(recorder.release).toHaveBeenCalled();
});

it.each([
  [{ playing: true }, 'playing'],
  [{ isBuffering: true }, 'playing'],
  [{ playing: false }, 'paused'],
  [{ didJustFinish: true }, 'finished'],
  [{ error: 'Unsupported format' }, 'failed'],
])('reports the player status %j as %s', async (status, state) => {
  const listener = jest.fn();
  await audioAdapter.startPlayback('file:///voice.m4a', listener);

  player.addListener.mock.lastCall[1]({ ...status, currentTime: 2 });

  expect(listener).toHaveBeenCalledWith({ state, positionS: 2 });
});

it('seeks without tolerance', async () => {
  const playback = await audioAdapter.startPlayback('file:///voice.m4a', jest.fn());

  await playback.seekTo(12);

  expect(player.seekTo).toHaveBeenCalledWith(12, 0, 0);
});
