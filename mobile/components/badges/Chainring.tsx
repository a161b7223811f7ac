import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

// In the units of the 100 × 100 view box, whose origin is the centre.
const TOOTH_COUNT = 20;
const TOOTH_TIP_RADIUS = 48;
const TOOTH_GAP_RADIUS = 8.5;
const RING_RADIUS = 36;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const TOOTH_ARCS = Array.from({ length: TOOTH_COUNT }, (_, index) => {
  const angle = ((index + 1) / TOOTH_COUNT) * 2 * Math.PI;
  const x = (TOOTH_TIP_RADIUS * Math.cos(angle)).toFixed(2);
  const y = (TOOTH_TIP_RADIUS * Math.sin(angle)).toFixed(2);
  return `A ${TOOTH_GAP_RADIUS} ${TOOTH_GAP_RADIUS} 0 0 0 ${x} ${y}`;
});
const OUTLINE = `M ${TOOTH_TIP_RADIUS} 0 ${TOOTH_ARCS.join(' ')} Z`;

const DIAMETERS = { small: 56, medium: 80, large: 128 };
export type ChainringSize = keyof typeof DIAMETERS;

interface ChainringProps {
  size: ChainringSize;
  color: string;
  ringColor: string;
  /** The part of the inner ring that is filled, between 0 and 1. */
  progress?: number;
  children: ReactNode;
}

/** The medal of a badge or level. Decorative: show its name beside it. */
export function Chainring({
  size,
  color,
  ringColor,
  progress = 0,
  children,
}: ChainringProps): ReactNode {
  const diameter = DIAMETERS[size];
  return (
    <View aria-hidden>
      <Svg width={diameter} height={diameter} viewBox="-50 -50 100 100">
        <Path d={OUTLINE} fill={color} stroke={color} strokeWidth={4} strokeLinejoin="round" />
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={ringColor}
          strokeOpacity={0.3}
          strokeWidth={2}
        />
        {progress > 0 && (
          <Circle
            r={RING_RADIUS}
            fill="none"
            stroke={ringColor}
            strokeWidth={5}
            strokeLinecap="round"
            strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
