import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import { useLocationAccess } from '#mobile/lib/hooks/useRideReadiness.ts';
import { canReceiveFixes } from '#mobile/lib/services/recording/locationAccess.ts';
import type { RecordingState } from '#mobile/lib/services/recording/recordingState.ts';

const SIGNAL_TIMEOUT_MS = 15_000;

function isSignalLost({ details, latestFix, timeMs, unpausedMs }: RecordingState): boolean {
  const silenceMs = latestFix ? timeMs - latestFix.timeMs : unpausedMs;
  return !details?.isIndoor && silenceMs > SIGNAL_TIMEOUT_MS;
}

/** Only the most serious problem, which leaves room for the tiles. */
export function LiveRideWarning(): ReactNode {
  const { t } = useTranslation('recording');
  const access = useLocationAccess();
  const hasStorageError = useRecording((state) => state.hasStorageError);
  const isBackgroundBlocked = useRecording((state) => state.isBackgroundBlocked);
  const hasLostSignal = useRecording(isSignalLost);

  if (hasStorageError) {
    return <Notice tone="error" message={t('warnings.storageError')} />;
  }
  if (isBackgroundBlocked) {
    return <Notice tone="warning" message={t('warnings.backgroundBlocked')} />;
  }
  if (hasLostSignal && canReceiveFixes(access)) {
    const message = t(
      access === 'approximate' ? 'permissionNotices.approximate.title' : 'warnings.signalLost',
    );
    return <Notice tone="warning" message={message} />;
  }
  return null;
}
