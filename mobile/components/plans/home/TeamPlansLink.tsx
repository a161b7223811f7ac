import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useIsCoach } from '#mobile/lib/hooks/useIsCoach.ts';

import { UnsentChangeNotices } from '../UnsentChangeNotices.tsx';

/** Home's link to the coach's grid. It renders nothing for a rider. */
export function TeamPlansLink(): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'grid' });
  const navigation = useNavigation();
  return (
    useIsCoach() && (
      <>
        <UnsentChangeNotices />
        <ListGroup>
          <ListRow
            icon="people-outline"
            title={t('title')}
            subtitle={t('description')}
            onPress={() => navigation.navigate('TeamPlans')}
          />
        </ListGroup>
      </>
    )
  );
}
