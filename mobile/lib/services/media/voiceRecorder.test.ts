import { createFakeAppState } from '@bunchline/test/fakes/device/appState.ts';
import { FakeAudio } from '@bunchline/test/fakes/device/audio.ts';
import { FakeFiles } from '@bunchline/test/fakes/device/files.ts';

import { createVoiceRecorder } from './voiceRecorder.ts';

jest.useFakeTimers();

let audio, appState, mediaFiles, recorder;
beforeEach(() => {
  audio = new FakeAudio(new FakeFiles());
  appState = createFakeAppState();
  mediaFiles = { storeDraftFile: async () => 'media-id', discardDraft: jest.fn() };
  recorder = createVoiceRecorder(
    { native: { audio, appState }, reportError: jest.fn() },
    mediaFiles,
  );
});

async function reportStatus(status) {
  Object.assign(audio.recording, status);
  await jest.advanceTimersByTimeAsync(100);
}

async function recordVoice(durationS) {
  await recorder.startRecording();
  await reportStatus({ durationS });
}

it('returns a draft with the duration and the loudness over time', async () => {
  await recorder.startRecording();
  await reportStatus({ durationS: 1, levelDb: -160 });
  await reportStatus({ durationS: 2.4, levelDb: 0 });

  const { durationS, waveform } = await recorder.finishRecording();

  expect([durationS, waveform[0], waveform.at(-1)]).toEqual([2, 0, 100]);
});

it('discards a recording under one second', async () => {
  await recordVoice(0.99);

  expect(await recorder.finishRecording()).toBe('tooShort');
});

it('releases the microphone when the button is released before recording has started', async () => {
  void recorder.startRecording();
  await recorder.finishRecording();

  expect(audio).toMatchObject({ recordingCount: 1, recording: null });
});

it('stops at five minutes and keeps the recording', async () => {
  await recordVoice(300.1);

  expect(audio.recording).toBeNull();
  expect(await recorder.finishRecording()).toMatchObject({ durationS: 300 });
});

it('keeps what was recorded before a call took the microphone', async () => {
  await recordVoice(12);
  await reportStatus({ isRecording: false, durationS: 0 });

  expect(recorder.store.getState()).toEqual({ status: 'stopped', durationS: 12 });
});

it('stops when the app leaves the foreground', async () => {
  await recordVoice(12);
  appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(recorder.store.getState().status).toBe('stopped');
});

it('deletes the file of a stopped recording that is cancelled', async () => {
  await recordVoice(300);
  await recorder.cancelRecording();

  expect(mediaFiles.discardDraft).toHaveBeenCalledWith(
    expect.objectContaining({ mediaId: 'media-id' }),
  );
});

it('does not record straight after the permission prompt', async () => {
  audio.permission = 'undetermined';

  expect(await recorder.startRecording()).toBe('permissionGranted');
  expect(audio.recordingCount).toBe(0);
});
