import {
  audioAdapter,
  type AudioAdapter,
  type AudioRecording,
} from '@bunchline/mobile/lib/native/audio.ts';

const TONE_FREQUENCY_HZ = 220;
const TONE_GAIN = 0.1;

/** Rises and falls like speech. */
function simulateLevelDb(timeS: number): number {
  return -45 + 40 * Math.abs(Math.sin(timeS * 2.3) * Math.sin(timeS * 7.1));
}

async function recordTone(): Promise<AudioRecording> {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context, { frequency: TONE_FREQUENCY_HZ });
  const destination = context.createMediaStreamDestination();
  oscillator.connect(new GainNode(context, { gain: TONE_GAIN })).connect(destination);
  oscillator.start();
  await context.resume();

  const recorder = new MediaRecorder(destination.stream);
  const content = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();

  async function stop(): Promise<string> {
    recorder.stop();
    await context.close();
    return URL.createObjectURL(await content);
  }

  return {
    getStatus: () => ({
      isRecording: true,
      durationS: context.currentTime,
      levelDb: simulateLevelDb(context.currentTime),
    }),
    stop,
    discard: async () => URL.revokeObjectURL(await stop()),
  };
}

/** Blocking the microphone in the browser's site settings gives the denied state. */
async function isMicrophoneAllowed(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'microphone' })).state !== 'denied';
}

/** Playback is real. Recording captures a tone, so that it needs no microphone. */
export const browserAudio: AudioAdapter = {
  ...audioAdapter,
  hasMicrophonePermission: isMicrophoneAllowed,
  requestMicrophonePermission: isMicrophoneAllowed,
  startRecording: recordTone,
};
