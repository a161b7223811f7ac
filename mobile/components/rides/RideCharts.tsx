import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideAnalysis, RideSeries } from '@bunchline/core/contract/rides.ts';
import { getAverageSpeedMs } from '@bunchline/core/rides/rideTotals.ts';
import {
  convertToDisplayUnit,
  DISPLAY_UNITS,
  type DisplayUnit,
} from '@bunchline/core/units/conversions.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import type { Measurement } from '#mobile/lib/i18n/measurementFormatters.ts';

import { PowerCurveCard } from './PowerCurveCard.tsx';
import { TimeChartCard } from './TimeChartCard.tsx';
import { ZoneTimes } from './ZoneTimes.tsx';

function convertValues(values: (number | null)[], unit: DisplayUnit): (number | null)[] {
  return values.map((value) => (value === null ? null : convertToDisplayUnit(value, unit)));
}

/** One card for each reading that the ride has. */
export function RideCharts({
  ride,
  series,
}: {
  ride: RideAnalysis;
  series: RideSeries;
}): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'charts' });
  const { formatPower, formatHeartRate, formatElevation, formatSpeed } = useFormatters();
  const displayUnits = DISPLAY_UNITS[useCurrentUser().units];
  const ascent = formatElevation(ride.ascentM);

  function describeRange(
    average: Measurement,
    max: Measurement,
  ): { summary: string; unit: string } {
    return {
      summary: t('averageAndMax', { average: average.text, max: max.text }),
      unit: max.unit,
    };
  }

  return (
    <>
      {series.altM && (
        <TimeChartCard
          title={t('altM')}
          summary={t('climbed', { ascent: ascent.text })}
          unit={ascent.unit}
          color="onSurfaceVariant"
          values={convertValues(series.altM, displayUnits.elevation)}
          intervalS={series.intervalS}
        />
      )}
      {series.powerW && (
        <TimeChartCard
          title={t('powerW')}
          {...describeRange(formatPower(ride.avgPowerW), formatPower(ride.maxPowerW))}
          color="primary"
          values={series.powerW}
          intervalS={series.intervalS}
          minY={0}
        >
          {ride.powerZoneTimesS && <ZoneTimes kind="power" timesS={ride.powerZoneTimesS} />}
        </TimeChartCard>
      )}
      {ride.powerBests.length > 1 && <PowerCurveCard bests={ride.powerBests} />}
      {series.hr && (
        <TimeChartCard
          title={t('hr')}
          {...describeRange(formatHeartRate(ride.avgHr), formatHeartRate(ride.peakHr))}
          color="error"
          values={series.hr}
          intervalS={series.intervalS}
        >
          {ride.hrZoneTimesS && <ZoneTimes kind="heartRate" timesS={ride.hrZoneTimesS} />}
        </TimeChartCard>
      )}
      {series.speedMs && (
        <TimeChartCard
          title={t('speedMs')}
          {...describeRange(formatSpeed(getAverageSpeedMs(ride)), formatSpeed(ride.maxSpeedMs))}
          color="info"
          values={convertValues(series.speedMs, displayUnits.speed)}
          intervalS={series.intervalS}
          minY={0}
        />
      )}
    </>
  );
}
