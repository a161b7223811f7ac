import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Position } from '@bunchline/core/geo/haversine.ts';
import { TrackMap } from '#mobile/components/map/TrackMap.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';

const WINDOW_HEIGHT_FRACTION = 0.34;

interface RideMapPreviewProps {
  track: Position[][];
  /** The height at the bottom that other content covers. */
  coveredHeight: number;
}

/** A fixed map, so that it never captures the page's scrolling. */
export function RideMapPreview({ track, coveredHeight }: RideMapPreviewProps): ReactNode {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  return (
    <View>
      <TrackMap
        label={t('map.label')}
        track={track}
        padding={{ bottom: coveredHeight }}
        style={{ height }}
      />
      <View style={styles.expand}>
        <IconButton
          icon="expand-outline"
          variant="glass"
          label={t('map.expand')}
          onPress={() => navigation.navigate('RideMap', { track })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  expand: { position: 'absolute', top: SPACING.md, right: GUTTER },
});
