import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

// Voice messages and spoken cues share the process's one audio session.

let isRecordingMode = false;

export function isMicrophoneInUse(): boolean {
  return isRecordingMode;
}

/** iOS resets every omitted field, so each call passes all three. */
export function setAudioMode(allowsRecording: boolean): Promise<void> {
  isRecordingMode = allowsRecording;
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: allowsRecording ? 'doNotMix' : 'duckOthers',
  });
}

/** Lets the rider's music resume. On Android the same call would disable all playback. */
export async function releaseAudioSession(): Promise<void> {
  if (Platform.OS === 'ios') {
    // It rejects while speech is playing. The session is then released when the speech ends.
    await setIsAudioActiveAsync(false).catch(() => undefined);
  }
}
