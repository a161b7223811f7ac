import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#mobile/components/ui/Button.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useIsSharing } from '#mobile/lib/hooks/useGroupRide.ts';
import { useLocationRequests } from '#mobile/lib/hooks/useLocationRequests.ts';
import { useRecordingSettings } from '#mobile/lib/hooks/useRecording.ts';

/** Asks for location first, and starts the ride whatever the answer. */
export function StartButton(): ReactNode {
  const { t } = useTranslation('recording');
  const { recording, reportError } = useAccount();
  const { requestMissingAccess } = useLocationRequests();
  const { showToast } = useToast();
  const { isIndoor } = useRecordingSettings();
  const isSharing = useIsSharing();

  async function startRide(): Promise<void> {
    if (!isIndoor) {
      const previousAccess = recording.locationAccess.getState();
      await requestMissingAccess().catch(reportError);
      // On later rides the panel has shown this warning before Start.
      if (previousAccess !== 'whileInUse' && recording.locationAccess.getState() === 'whileInUse') {
        showToast(t('permissionNotices.whileInUse.title'), 'info');
      }
    }
    await recording.startRide();
  }

  const start = useMutation({ mutationFn: startRide, onError: useErrorToast() });

  return (
    <Button
      label={t(isSharing && !isIndoor ? 'controls.startAndShare' : 'controls.start')}
      icon="play"
      size="ride"
      isLoading={start.isPending}
      onPress={start.mutate}
    />
  );
}
