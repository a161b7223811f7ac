import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '#mobile/components/ui/haptics.ts';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import type { MediaDraft } from '#mobile/lib/services/media/mediaFiles.ts';
import {
  createVoiceRecorder,
  type VoiceRecorder,
} from '#mobile/lib/services/media/voiceRecorder.ts';

interface VoiceRecording {
  recorder: VoiceRecorder;
  startRecording: () => void;
  sendRecording: () => void;
  cancelRecording: () => void;
}

/** A recorder for as long as the component is mounted, with the rider's feedback for each outcome. */
export function useVoiceRecording(
  onRecorded: (draft: MediaDraft) => unknown,
  onPermissionDenied: () => void,
): VoiceRecording {
  const { t } = useTranslation('media');
  const { native, media, reportError } = useAccount();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const [recorder] = useState(() => createVoiceRecorder({ native, reportError }, media));

  useEffect(
    () => () => void recorder.cancelRecording().catch(reportError),
    [recorder, reportError],
  );

  async function startRecording(): Promise<void> {
    media.player.stopPlayback();
    // iOS mutes haptics once the microphone is on.
    playHaptic('heavy');
    const result = await recorder.startRecording();
    if (result === 'permissionDenied') {
      onPermissionDenied();
    } else if (result === 'permissionGranted') {
      showToast(t('recorder.holdHint'));
    }
  }

  async function sendRecording(): Promise<void> {
    const result = await recorder.finishRecording();
    if (result === 'tooShort') {
      showToast(t('recorder.holdHint'));
    } else if (result) {
      await onRecorded(result);
    }
  }

  return {
    recorder,
    startRecording: () => void startRecording().catch(showError),
    sendRecording: () => void sendRecording().catch(showError),
    cancelRecording: () => void recorder.cancelRecording().catch(showError),
  };
}
