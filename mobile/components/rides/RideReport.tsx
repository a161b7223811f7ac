import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Ride, RideAnalysis } from '@bunchline/core/contract/rides.ts';
import type { Position } from '@bunchline/core/geo/haversine.ts';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { GUTTER, RADII, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { MissingSettingsNotice } from './MissingSettingsNotice.tsx';
import { PointsCard } from './PointsCard.tsx';
import { RideMapPreview } from './RideMapPreview.tsx';
import { RideTotalsCard } from './RideTotalsCard.tsx';
import { TrainingLoadCard } from './TrainingLoadCard.tsx';

const MAP_OVERLAP = RADII.card;

interface RideReportProps {
  ride: RideAnalysis & Partial<Pick<Ride, 'isScored'>>;
  track: Position[][];
  /** Shown between the map and the figures. */
  heading: ReactNode;
  /** Shown below the figures. */
  children: ReactNode;
}

/** The layout of Ride Summary and of a saved ride. It reaches the edges of the screen. */
export function RideReport({ ride, track, heading, children }: RideReportProps): ReactNode {
  const { t } = useTranslation('rides');
  const styles = useStyles();
  const hasTrack = track.some((segment) => segment.length > 0);
  return (
    <View>
      {hasTrack && <RideMapPreview track={track} coveredHeight={MAP_OVERLAP} />}
      <View style={[styles.sections, hasTrack && styles.overMap]}>
        {heading}
        <RideTotalsCard ride={ride} />
        <MissingSettingsNotice ride={ride} />
        <TrainingLoadCard ride={ride} />
        {ride.isScored === false ? (
          <Notice tone="neutral" message={t('points.unscored')} />
        ) : (
          <PointsCard ride={ride} />
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sections: { gap: SPACING.lg, paddingTop: SPACING.lg, paddingHorizontal: GUTTER },
  overMap: {
    marginTop: -MAP_OVERLAP,
    borderTopLeftRadius: MAP_OVERLAP,
    borderTopRightRadius: MAP_OVERLAP,
    backgroundColor: colors.background,
  },
}));
