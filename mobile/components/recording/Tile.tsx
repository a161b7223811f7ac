import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '#mobile/components/ui/Card.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { MAX_FONT_SCALE, SPACING } from '#mobile/constants/tokens.ts';

export interface TileZone {
  /** 0 for Z1. */
  index: number;
  colors: readonly { fill: string }[];
}

interface TileProps {
  label: string;
  /** Shown instead of `label`, which screen readers still hear. */
  shortLabel?: string;
  value: string;
  unit?: string;
  /** The value with its unit, for screen readers. */
  text?: string;
  zone?: TileZone | null;
  size?: 'large' | 'huge';
  relativeWidth?: number;
  /** Below the value. */
  children?: ReactNode;
}

/** One figure of the handlebar display. Its heading is filled with the colour of `zone`. */
export function Tile({
  label,
  shortLabel = label,
  value,
  unit,
  text = value,
  zone,
  size = 'large',
  relativeWidth = 1,
  children,
}: TileProps): ReactNode {
  const { t } = useTranslation('recording');
  const spokenValue = zone
    ? t('tiles.spokenValueInZone', { label, value: text, zone: zone.index + 1 })
    : t('tiles.spokenValue', { label, value: text });
  const heading = [shortLabel, unit].filter(Boolean).join(' ');

  return (
    <Card isPadded={false} style={{ flex: relativeWidth }}>
      <View accessible aria-label={spokenValue} style={styles.content}>
        <View style={[styles.heading, { backgroundColor: zone?.colors[zone.index]?.fill }]}>
          <Text
            variant="label"
            color={zone ? 'onAccent' : 'onSurfaceVariant'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {zone ? t('tiles.headingInZone', { heading, zone: zone.index + 1 }) : heading}
          </Text>
        </View>
        <View style={styles.value}>
          <Text
            variant={size === 'huge' ? 'figureHuge' : 'figureLarge'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { padding: SPACING.xxs, paddingTop: SPACING.xs },
  value: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxs },
});
