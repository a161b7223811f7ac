import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StravaConnection } from '@bunchline/core/contract/strava.ts';
import { Divider } from '#mobile/components/ui/Divider.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import {
  useDisconnectStrava,
  useStravaSharing,
  useStravaStatus,
} from '#mobile/lib/hooks/useStrava.ts';

import { ConnectButton } from './ConnectButton.tsx';

interface ConnectionProps {
  connection: StravaConnection | null;
}

function findProblem({
  needsReconnect,
  canUpload,
  canRead,
}: StravaConnection): 'reconnect' | 'noUpload' | 'noRead' | null {
  if (needsReconnect) {
    return 'reconnect';
  }
  if (!canUpload) {
    return 'noUpload';
  }
  return canRead ? null : 'noRead';
}

function ConnectSection({ connection }: ConnectionProps): ReactNode {
  const { t } = useTranslation('strava');
  const problem = connection && findProblem(connection);
  if (connection && !problem) {
    return null;
  }
  return (
    <>
      <View style={styles.connect}>
        {problem ? (
          <Notice tone="warning" message={t(`problems.${problem}`)} />
        ) : (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('connection.intro')}
          </Text>
        )}
        <ConnectButton />
      </View>
      <Divider />
    </>
  );
}

function AutoUploadRow({ connection }: ConnectionProps): ReactNode {
  const { t } = useTranslation('strava');
  const { profile } = useAccount();
  const { autoUpload } = useCurrentUser();
  const showError = useErrorToast();
  const canUpload = connection?.canUpload ?? false;
  return (
    <ListRow
      icon="cloud-upload-outline"
      title={t('connection.autoUpload')}
      accessory="switch"
      isChecked={canUpload && autoUpload}
      isDisabled={!canUpload}
      onPress={() => void profile.updateProfile({ autoUpload: !autoUpload }).catch(showError)}
    />
  );
}

function SharingRow({ sharesTotals }: Pick<StravaConnection, 'sharesTotals'>): ReactNode {
  const { t } = useTranslation('strava', { keyPrefix: 'connection' });
  const sharing = useStravaSharing();
  const isChecked = sharing.isPending ? sharing.variables : sharesTotals;
  return (
    <ListRow
      icon="podium-outline"
      title={t('sharing')}
      subtitle={t('sharingDetails')}
      accessory="switch"
      isChecked={isChecked}
      onPress={() => sharing.mutate(!isChecked)}
    />
  );
}

function DisconnectRow(): ReactNode {
  const { t } = useTranslation('strava', { keyPrefix: 'connection' });
  const requestConfirmation = useConfirmation();
  const disconnecting = useDisconnectStrava();

  function confirmDisconnection(): void {
    requestConfirmation({
      title: t('disconnectTitle'),
      message: t('disconnectMessage'),
      confirmLabel: t('disconnectConfirm'),
      isDestructive: true,
      onConfirm: () => disconnecting.mutate(),
    });
  }

  return (
    <ListRow
      icon="unlink-outline"
      title={t('disconnect')}
      isDestructive
      isDisabled={disconnecting.isPending}
      onPress={confirmDisconnection}
    />
  );
}

/** The rider's connection and its options. It is empty if the server has no Strava application. */
export function StravaSettingsGroup(): ReactNode {
  const { t } = useTranslation('strava');
  const status = useStravaStatus().data;
  if (!status?.isEnabled) {
    return null;
  }
  const { connection, isLeaderboardEnabled } = status;
  return (
    <ListGroup
      title={t('connection.title')}
      footer={t(connection ? 'connection.footer' : 'connection.consent')}
    >
      <ConnectSection connection={connection} />
      {connection && !connection.needsReconnect && (
        <ListRow
          leading={<Icon name="checkmark-circle" color="success" />}
          title={t('connection.status')}
          subtitle={connection.athleteName}
        />
      )}
      <AutoUploadRow connection={connection} />
      {isLeaderboardEnabled && connection?.canRead && (
        <SharingRow sharesTotals={connection.sharesTotals} />
      )}
      {connection && <DisconnectRow />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  connect: { gap: SPACING.md, padding: SPACING.lg },
});
