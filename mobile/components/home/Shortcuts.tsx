import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { GUTTER, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';

const SHORTCUTS = [
  { screenName: 'Plan', icon: 'clipboard-outline' },
  { screenName: 'Calendar', icon: 'calendar-outline' },
  { screenName: 'Performance', icon: 'pulse-outline' },
  { screenName: 'Leaderboards', icon: 'podium-outline' },
  { screenName: 'Badges', icon: 'ribbon-outline' },
] as const;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  row: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs, paddingHorizontal: GUTTER },
  shortcut: {
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    borderRadius: RADII.md,
  },
});
