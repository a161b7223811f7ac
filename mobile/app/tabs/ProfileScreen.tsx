import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelCard } from '#mobile/components/badges/LevelCard.tsx';
import { LargeHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { ProfileCard } from '#mobile/components/profile/ProfileCard.tsx';
import { ProfileSaveFailure } from '#mobile/components/profile/ProfileSaveFailure.tsx';
import { TeamCard } from '#mobile/components/team/TeamCard.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'rides']);
  const navigation = useNavigation();
  return (
    <Screen header={<LargeHeader title={t('profile.title')} />}>
      <ProfileSaveFailure />
      <ProfileCard onEdit={() => navigation.navigate('EditProfile')} />
      <LevelCard />
      <TeamCard onPress={() => navigation.navigate('Team')} />
      <ListGroup>
        <ListRow
          icon="bicycle-outline"
          title={t('rides:history.title')}
          onPress={() => navigation.navigate('RideHistory')}
        />
        <ListRow
          icon="settings-outline"
          title={t('title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}
