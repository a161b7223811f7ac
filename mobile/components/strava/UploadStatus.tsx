import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Ride } from '@bunchline/core/contract/rides.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useStravaStatus, useStravaUpload } from '#mobile/lib/hooks/useStrava.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';

import { ActivityLink } from './ActivityLink.tsx';

const ACCESS_ERROR_CODES = ['strava_reconnect_required', 'strava_permission_missing'];

interface FailureNoticeProps {
  errorCode: string;
  onRetry: () => void;
}

function FailureNotice({ errorCode, onRetry }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation('strava');
  const navigation = useNavigation();
  const reconnectAction = {
    label: t('problems.reconnectAction'),
    onPress: () => navigation.navigate('Strava'),
  };
  return (
    <Notice
      tone="error"
      title={t('upload.failed')}
      message={t('upload.failedMessage', { reason: translateErrorCode(errorCode) })}
      action={{ label: t('upload.retry'), onPress: onRetry }}
      secondaryAction={ACCESS_ERROR_CODES.includes(errorCode) ? reconnectAction : undefined}
    />
  );
}

/** The Strava link of a ride that is on the server, or the state of its upload. */
export function UploadStatus({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation('strava', { keyPrefix: 'upload' });
  const connection = useStravaStatus().data?.connection;
  const upload = useStravaUpload(ride.id);

  if (ride.stravaActivityId) {
    return (
      <View style={styles.done}>
        <StatusPill tone="success" icon="checkmark-circle" label={t('done')} />
        <ActivityLink activityId={ride.stravaActivityId} />
      </View>
    );
  }
  if (ride.uploadState === 'done') {
    return <Notice tone="success" message={t('duplicate')} />;
  }
  if (ride.uploadState === 'pending' || upload.isPending) {
    return (
      <Notice icon="cloud-upload-outline" title={t('pending')} message={t('pendingMessage')} />
    );
  }
  if (ride.uploadErrorCode) {
    return <FailureNotice errorCode={ride.uploadErrorCode} onRetry={() => upload.mutate()} />;
  }
  return (
    connection?.canUpload && (
      <Button
        variant="secondary"
        icon="cloud-upload-outline"
        label={t('action')}
        onPress={() => upload.mutate()}
      />
    )
  );
}

const styles = StyleSheet.create({
  done: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The link's touch target is taller than its text.
    marginVertical: -SPACING.sm,
  },
});
