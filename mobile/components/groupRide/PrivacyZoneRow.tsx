import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useGroupRideSettings } from '#mobile/lib/hooks/useGroupRide.ts';

export function PrivacyZoneRow(): ReactNode {
  const { t } = useTranslation('groupRide', { keyPrefix: 'zone' });
  const navigation = useNavigation();
  const { zoneCenter } = useGroupRideSettings();
  return (
    <ListRow
      title={t('title')}
      value={t(zoneCenter ? 'set' : 'notSet')}
      icon="eye-off-outline"
      onPress={() => navigation.navigate('PrivacyZone', { startsSharing: false })}
    />
  );
}
