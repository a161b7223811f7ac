import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';

const SHORTCUTS = [
  { screenName: 'Plan', icon: 'clipboard-outline' },
  { screenName: 'Calendar', icon: 'calendar-outline' },
  { screenName: 'Performance', icon: 'pulse-outline' },
  { screenName: 'Leaderboards', icon: 'podium-outline' },
] as const;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ screenName, icon }) => (
        <Touchable
          key={screenName}
          onPress={() => navigation.navigate(screenName)}
          style={styles.shortcut}
        >
          <IconAvatar icon={icon} size="md" />
          <Text variant="caption" color="onSurfaceVariant">
            {t(`shortcuts.${screenName}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    // Under a quarter, which leaves the long labels their width on a 320 pt screen.
    minWidth: '18%',
    borderRadius: RADII.md,
  },
});
