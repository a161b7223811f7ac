import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { createPathData, fitCamera, type Segments } from './projection.ts';

interface TrackThumbnailProps {
  track: Segments;
  size?: number;
}

/** The outline of a track for a list card, or a bicycle if there is none. It is decorative. */
export function TrackThumbnail({ track, size = 56 }: TrackThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const outlineSize = size - 2 * SPACING.sm;
  const camera = fitCamera(track.flat(), outlineSize, outlineSize);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {camera ? (
        <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
          <Path
            d={createPathData(track, camera)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="bicycle" size="lg" color="primary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: colors.primaryContainer,
  },
}));
