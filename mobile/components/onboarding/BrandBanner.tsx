import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Text } from '#mobile/components/ui/Text.tsx';
import { DARK_COLORS, LIGHT_COLORS } from '#mobile/constants/palette.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';

/** The banner has the app icon's colours in both schemes. */
const COLORS = {
  sky: LIGHT_COLORS.primary,
  mountains: DARK_COLORS.primary,
  road: DARK_COLORS.primaryContainer,
  leader: LIGHT_COLORS.accent,
  content: LIGHT_COLORS.onPrimary,
};

const SCENE = { width: 360, height: 240 };
const MIN_HEIGHT = 140;

const RIDERS = [
  { x: 44, color: COLORS.mountains },
  { x: 118, color: COLORS.content },
  { x: 192, color: COLORS.content },
  { x: 272, color: COLORS.leader },
];

/** Drawn with the rear wheel's contact point at `x` on the line y = 0. */
function Rider({ x, color }: { x: number; color: string }): ReactNode {
  return (
    <G
      transform={`translate(${x} 0)`}
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={0} cy={-14} r={12.5} strokeWidth={3} />
      <Circle cx={40} cy={-14} r={12.5} strokeWidth={3} />
      <Path d="M18 -15 21 -28 9 -39 27 -48 32 -37 41 -36" strokeWidth={5.5} />
      <Circle cx={37} cy={-53} r={5} fill={color} stroke="none" />
    </G>
  );
}

/** The app's name above a paceline on a climb. It grows to fill the screen's spare height. */
export function BrandBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.banner}>
      <View aria-hidden style={styles.scene}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}>
          <Path
            d="M0 110 58 62 96 90 178 18 226 64 262 40 360 104V240H0Z"
            fill={COLORS.mountains}
            fillOpacity={0.14}
          />
          <Path
            d="M0 160 76 118 132 140 236 88 292 110 360 70V240H0Z"
            fill={COLORS.road}
            fillOpacity={0.45}
          />
          <Path d="M0 226 360 188V240H0Z" fill={COLORS.road} />
          <G transform="translate(0 226) rotate(-6)">
            {RIDERS.map((rider) => (
              <Rider key={rider.x} {...rider} />
            ))}
          </G>
        </Svg>
      </View>
      <Text variant="title" style={styles.name}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    marginTop: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderCurve: 'continuous',
    backgroundColor: COLORS.sky,
  },
  // One point past the edges, so that rounding leaves no seam.
  scene: {
    position: 'absolute',
    left: -1,
    right: -1,
    bottom: -1,
    aspectRatio: SCENE.width / SCENE.height,
  },
  name: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    color: COLORS.content,
    fontStyle: 'italic',
  },
});
