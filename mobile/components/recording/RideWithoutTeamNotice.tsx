import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import { isRideInProgress } from '#mobile/lib/services/recording/recordingState.ts';

/** A rider whose membership ends during a ride has no Ride tab on which to stop it. */
export function RideWithoutTeamNotice(): ReactNode {
  const { t } = useTranslation(['recording', 'rides']);
  const { recording } = useAccount();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const isRiding = useRecording((state) => isRideInProgress(state.status));

  async function stopAndSaveRide(): Promise<void> {
    await recording.stopRide();
    await recording.saveRide(null);
    showToast(t('rides:summary.saved'));
  }

  return (
    isRiding && (
      <Notice
        tone="warning"
        title={t('withoutTeam.title')}
        message={t('withoutTeam.message')}
        action={{
          label: t('withoutTeam.action'),
          onPress: () => void stopAndSaveRide().catch(showError),
        }}
      />
    )
  );
}
