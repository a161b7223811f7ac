import * as Speech from 'expo-speech';
import { Vibration } from 'react-native';

import { isMicrophoneInUse, releaseAudioSession, setAudioMode } from './audioSession.ts';

/** iOS ignores it and vibrates for about 400 ms. */
const VIBRATION_DURATION_MS = 600;

/** Signals for a rider who is not looking at the screen, which may be locked. */
export interface CueAdapter {
  vibrate: () => void;
  /** Replaces any speech in progress. Resolves when `text` has been spoken or replaced. */
  speakText: (text: string, language: string) => Promise<void>;
}

let pendingUtteranceCount = 0;

function playUtterance(text: string, language: string): Promise<void> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject });
  });
}

export const cueAdapter: CueAdapter = {
  // Not expo-haptics: iOS plays haptic feedback only in the foreground.
  vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),

  async speakText(text, language) {
    // Changing the audio mode would end the voice message that is being recorded.
    if (isMicrophoneInUse()) {
      return;
    }
    pendingUtteranceCount += 1;
    try {
      await Speech.stop();
      // In its default mode, iOS stops the rider's music, and is silent while locked or muted.
      await setAudioMode(false);
      await playUtterance(text, language);
    } finally {
      pendingUtteranceCount -= 1;
      if (pendingUtteranceCount === 0 && !isMicrophoneInUse()) {
        await releaseAudioSession();
      }
    }
  },
};
