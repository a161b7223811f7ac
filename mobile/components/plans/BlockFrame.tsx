import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

interface BlockFrameProps {
  repeatCount: number;
  /** Shown beside the count of a repeated block. */
  controls?: ReactNode;
  children: ReactNode;
}

/** Outlines the segments of a repeated block, and aligns a single segment with them. */
export function BlockFrame({ repeatCount, controls, children }: BlockFrameProps): ReactNode {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const isRepeated = repeatCount > 1;
  return (
    <View style={[styles.block, isRepeated && styles.repeatedBlock]}>
      {isRepeated && (
        <View style={styles.header}>
          <Icon name="repeat" color="primary" />
          <Text variant="bodyStrong" color="primary" aria-live="polite" style={styles.count}>
            {t('repeatCount', { repeatCount })}
          </Text>
          {controls}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  repeatedBlock: {
    marginVertical: SPACING.xs,
    paddingBottom: SPACING.xs,
    borderColor: colors.outline,
    borderRadius: RADII.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  count: { flex: 1 },
}));
