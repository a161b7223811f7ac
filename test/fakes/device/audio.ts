import type { AudioAdapter, PlaybackStatus } from '@bunchline/mobile/lib/native/audio.ts';

import type { FakeFiles } from './files.ts';

interface FakePlayback {
  content: Buffer;
  rate: number;
  reportStatus: (status: PlaybackStatus) => void;
}

export class FakeAudio implements AudioAdapter {
  /** With `undetermined`, the user allows access when asked. */
  permission: 'granted' | 'denied' | 'undetermined' = 'granted';
  recordingCount = 0;
  /** The status of the open recording, which a test advances. Null while the microphone is off. */
  recording: { isRecording: boolean; durationS: number; levelDb: number } | null = null;
  /** The file that stopping a recording produces. */
  recordedContent: Uint8Array = new Uint8Array();
  /** The players that have not been released. */
  playbacks: FakePlayback[] = [];
  private readonly files: FakeFiles;

  constructor(files: FakeFiles) {
    this.files = files;
  }

  endProcess() {
    this.recording = null;
    this.playbacks = [];
  }

  async hasMicrophonePermission() {
    return this.permission === 'granted';
  }

  async requestMicrophonePermission() {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.hasMicrophonePermission();
  }

  async startRecording() {
    const status = { isRecording: true, durationS: 0, levelDb: -20 };
    this.recording = status;
    this.recordingCount += 1;
    return {
      getStatus: () => status,
      stop: async () => {
        this.recording = null;
        return this.files.addTemporaryFile('recording.m4a', this.recordedContent).uri;
      },
      discard: async () => {
        this.recording = null;
      },
    };
  }

  async startPlayback(uri, listener) {
    let positionS = 0;
    const playback: FakePlayback = {
      content: this.files.readFile(uri),
      rate: 1,
      reportStatus(status) {
        positionS = status.positionS;
        listener(status);
      },
    };
    this.playbacks.push(playback);
    return {
      pause: () => listener({ state: 'paused', positionS }),
      resume: () => listener({ state: 'playing', positionS }),
      seekTo: async (targetS) => playback.reportStatus({ state: 'playing', positionS: targetS }),
      setRate: (rate) => {
        playback.rate = rate;
      },
      release: () => {
        this.playbacks = this.playbacks.filter((candidate) => candidate !== playback);
      },
    };
  }
}
