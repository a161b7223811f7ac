import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

export function RaceConflictWarning({ race }: { race: TeamEvent }): ReactNode {
  const { t } = useTranslation('plans');
  return (
    <View style={styles.warning}>
      <Icon name="warning" size="sm" color="warning" />
      <Text variant="bodySmall" color="warning" style={styles.text}>
        {t('raceConflict', { name: race.name })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
