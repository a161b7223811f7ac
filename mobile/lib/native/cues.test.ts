import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform, Vibration } from 'react-native';

import { setAudioMode } from './audioSession.ts';
import { cueAdapter } from './cues.ts';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const RELEASE_CALLS = { ios: [[false]], android: [] }[Platform.OS];

beforeEach(async () => {
  await setAudioMode(false);
  jest.clearAllMocks();
  Speech.speak.mockImplementation((_text, { onDone }) => onDone());
});

it('vibrates with the motor, which also works in the background', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');

  cueAdapter.vibrate();

  expect(vibrate).toHaveBeenCalledWith(600);
});

it('speaks in silent mode and over other audio', async () => {
  await cueAdapter.speakText('Tempo', 'en');

  expect(setAudioModeAsync.mock.lastCall).toMatchObject([
    { playsInSilentMode: true, interruptionMode: 'duckOthers' },
  ]);
  expect(Speech.speak.mock.lastCall).toMatchObject(['Tempo', { language: 'en' }]);
});

it('releases the audio session on iOS also when the speech fails', async () => {
  Speech.speak.mockImplementation((_text, { onError }) => onError(new Error('No voice')));

  await expect(cueAdapter.speakText('Tempo', 'en')).rejects.toThrow('No voice');
  expect(setIsAudioActiveAsync.mock.calls).toEqual(RELEASE_CALLS);
});

it('replaces speech in progress, and releases the session only after the last', async () => {
  Speech.speak.mockImplementationOnce((_text, { onStopped }) => {
    Speech.stop.mockImplementationOnce(onStopped);
  });
  const firstSpeech = cueAdapter.speakText('Tempo', 'en');
  await new Promise(setImmediate);

  await Promise.all([firstSpeech, cueAdapter.speakText('Recover', 'en')]);

  expect(setIsAudioActiveAsync.mock.calls).toEqual(RELEASE_CALLS);
});

it('stays silent while a voice message is being recorded', async () => {
  await setAudioMode(true);

  await cueAdapter.speakText('Tempo', 'en');

  expect(Speech.speak).not.toHaveBeenCalled();
});
