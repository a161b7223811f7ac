import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { UnsentChangeNotices } from '#mobile/components/plans/UnsentChangeNotices.tsx';
import { WorkoutLibraryList } from '#mobile/components/plans/WorkoutLibraryList.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';

export function WorkoutLibraryScreen(): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'library' });
  const navigation = useNavigation();
  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <Button
          icon="add"
          label={t('newWorkout')}
          onPress={() => navigation.navigate('EditLibraryWorkout')}
        />
      }
    >
      <UnsentChangeNotices />
      <ListGroup footer={t('footer')}>
        <WorkoutLibraryList
          onSelect={(workout) => navigation.navigate('EditLibraryWorkout', { workout })}
        />
      </ListGroup>
    </Screen>
  );
}
