import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useGroupRideSettings, useIsSharing } from '#mobile/lib/hooks/useGroupRide.ts';

/** `onNavigate` lets a sheet close before the privacy zone is offered. */
export function SharingRows({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { t } = useTranslation('groupRide', { keyPrefix: 'sharing' });
  const navigation = useNavigation();
  const { groupRide } = useAccount();
  const { hasDecidedOnZone, hasDropAlerts } = useGroupRideSettings();
  const isSharing = useIsSharing();

  function toggleSharing(): void {
    if (isSharing) {
      groupRide.stopSharing();
    } else if (hasDecidedOnZone) {
      groupRide.startSharing();
    } else {
      onNavigate?.();
      navigation.navigate('PrivacyZone', { startsSharing: true });
    }
  }

  return (
    <>
      <ListRow
        title={t('share')}
        subtitle={t('shareHint')}
        icon="radio-outline"
        accessory="switch"
        isChecked={isSharing}
        onPress={toggleSharing}
      />
      <ListRow
        title={t('alerts')}
        subtitle={t('alertsHint')}
        icon="notifications-outline"
        accessory="switch"
        isChecked={hasDropAlerts}
        onPress={() => groupRide.settings.setState({ hasDropAlerts: !hasDropAlerts })}
      />
    </>
  );
}
