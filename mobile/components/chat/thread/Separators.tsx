import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '#mobile/components/ui/Text.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';

export function DaySeparator({ instant }: { instant: string }): ReactNode {
  const styles = useStyles();
  const { formatRelativeDay } = useFormatters();
  const todayMs = useTodayMs();
  return (
    <View style={styles.separator}>
      <View style={styles.dayPill}>
        <Text role="heading" variant="captionStrong" color="onSurfaceVariant">
          {formatRelativeDay(instant, todayMs)}
        </Text>
      </View>
    </View>
  );
}

export function UnreadDivider({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <Text role="heading" variant="captionStrong" color="primary">
        {t('unreadCount', { count })}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  dayPill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceContainer,
  },
  line: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.primary },
}));
