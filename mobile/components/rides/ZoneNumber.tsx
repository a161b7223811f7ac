import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '#mobile/components/ui/Text.tsx';
import { HEART_RATE_ZONE_COLORS, POWER_ZONE_COLORS } from '#mobile/constants/dataColors.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';

export const ZONE_COLORS = { power: POWER_ZONE_COLORS, heartRate: HEART_RATE_ZONE_COLORS };

export function ZoneNumber({ number, color }: { number: number; color: string }): ReactNode {
  const { t } = useTranslation('rides');
  return (
    <View style={[styles.box, { backgroundColor: color }]}>
      <Text variant="captionStrong" color="onAccent" isTabular>
        {t('zones.number', { number })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { padding: SPACING.sm, borderRadius: RADII.sm } });
