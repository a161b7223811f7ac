import type { CueAdapter } from '@bunchline/mobile/lib/native/cues.ts';

export class FakeCues implements CueAdapter {
  vibrationCount = 0;
  spokenTexts: string[] = [];

  vibrate() {
    this.vibrationCount += 1;
  }

  async speakText(text: string) {
    this.spokenTexts.push(text);
  }
}
