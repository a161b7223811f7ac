import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RideAnalysis, RideSeries } from '@bunchline/core/contract/rides.ts';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { PointsCard } from './PointsCard.tsx';
import { RideTotalsCard } from './RideTotalsCard.tsx';
import { TrainingLoadCard } from './TrainingLoadCard.tsx';

interface RideReportProps {
  ride: RideAnalysis;
  /** Until it is loaded, the report has its figures but no map or charts. */
  series: RideSeries | undefined;
  /** Shown between the map and the figures. */
  heading: ReactNode;
}

/** The content of Ride Summary and of a saved ride. It reaches the edges of the screen. */
export function RideReport({ ride, series, heading }: RideReportProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.sections}>
        {heading}
        <RideTotalsCard ride={ride} />
        <TrainingLoadCard ride={ride} />
        <PointsCard ride={ride} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sections: {
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.background,
  },
}));
