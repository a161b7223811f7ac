import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '#mobile/components/account/AccountSettings.tsx';
import { PrivacyZoneRow } from '#mobile/components/groupRide/PrivacyZoneRow.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { ThemeControl, UnitsControl } from '#mobile/components/profile/PreferenceControls.tsx';
import { ProfileSaveFailure } from '#mobile/components/profile/ProfileSaveFailure.tsx';
import { StravaSettingsGroup } from '#mobile/components/strava/StravaSettingsGroup.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useServices } from '#mobile/lib/hooks/useServices.ts';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'notifications']);
  const navigation = useNavigation();
  const { appVersion } = useServices();

  return (
    <Screen header={<Header title={t('title')} />}>
      <ProfileSaveFailure />
      <ListGroup>
        <ListRow
          icon="person-outline"
          title={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('notifications:title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <PrivacyZoneRow />
      </ListGroup>
      <Card>
        <UnitsControl />
        <ThemeControl />
      </Card>
      <StravaSettingsGroup />
      <AccountSettings />
      <Text variant="caption" color="onSurfaceTertiary" align="center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
