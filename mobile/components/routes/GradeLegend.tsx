import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '#mobile/components/ui/Text.tsx';
import { GRADIENT_BANDS } from '#mobile/constants/dataColors.ts';
import { MAX_FONT_SCALE, RADII, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

export function GradeLegend(): ReactNode {
  const { t } = useTranslation('routes', { keyPrefix: 'profile' });
  const styles = useStyles();

  function formatBand(min: number, max: number | undefined): string {
    if (max === undefined) {
      return t('bandAbove', { min });
    }
    return Number.isFinite(min) ? t('bandBetween', { min, max }) : t('bandBelow', { max });
  }

  return (
    <View accessible aria-label={t('legend')} style={styles.row}>
      {GRADIENT_BANDS.map(({ minGradePct, color }, index) => (
        <View key={color} style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text
            variant="caption"
            color="onSurfaceTertiary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {formatBand(minGradePct, GRADIENT_BANDS[index + 1]?.minGradePct)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs },
  band: { flexGrow: 1, gap: SPACING.xs },
  swatch: {
    height: SPACING.sm,
    borderRadius: RADII.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
}));
