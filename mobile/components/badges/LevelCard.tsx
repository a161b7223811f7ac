import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';

import { LevelSummary } from './LevelSummary.tsx';

/** The Profile tab's card of the rider's level. It opens Badges. */
export function LevelCard(): ReactNode {
  const { t } = useTranslation('scoring');
  const navigation = useNavigation();
  const { points } = useCurrentUser();
  return (
    <Card onPress={() => navigation.navigate('Badges')}>
      <LevelSummary
        points={points}
        accessory={
          <>
            <Text variant="label" color="primary">
              {t('badges.title')}
            </Text>
            <Icon name="chevron-forward" size="sm" color="fieldOutline" />
          </>
        }
      />
    </Card>
  );
}
