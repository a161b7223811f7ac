import { useTranslation } from 'react-i18next';

import type { Segment } from '@bunchline/core/contract/plans.ts';
import { addDaysToDate, DAYS_PER_WEEK } from '@bunchline/core/localDate.ts';
import { getTargetZoneIndex } from '@bunchline/core/workouts/targets.ts';
import { getPlannedTss, getWorkoutDurationS } from '@bunchline/core/workouts/totals.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

interface PlanLabels {
  /** "1 h 10 min · 68 TSS", or the duration alone without a TSS. */
  formatLoad: (durationS: number, tss: number | null) => string;
  formatPlannedLoad: (segments: Segment[]) => string;
  /** Hours and minutes: "1:10". */
  formatHours: (durationS: number) => string;
  /** "2 Mar – 8 Mar". */
  formatWeekRange: (weekStart: string) => string;
  /** The label, or the zone's name for a segment without one. */
  getSegmentName: (segment: Omit<Segment, 'durationS'>) => string;
}

function formatHours(durationS: number): string {
  const minutes = Math.round(durationS / 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function usePlanLabels(): PlanLabels {
  const { t } = useTranslation(['plans', 'rides']);
  const { formatDate, formatDuration, formatNumber } = useFormatters();

  function formatLoad(durationS: number, tss: number | null): string {
    const duration = formatDuration(durationS);
    return tss === null ? duration : t('load', { duration, tss: formatNumber(tss) });
  }

  return {
    formatLoad,
    formatPlannedLoad: (segments) =>
      formatLoad(getWorkoutDurationS(segments), getPlannedTss(segments)),
    formatHours,
    formatWeekRange: (weekStart) =>
      t('week.range', {
        start: formatDate(weekStart, 'dayMonth'),
        end: formatDate(addDaysToDate(weekStart, DAYS_PER_WEEK - 1), 'dayMonth'),
      }),
    getSegmentName({ label, targetPctFtp }) {
      const zoneNames = t('rides:zones.power', { returnObjects: true });
      return label || (zoneNames[getTargetZoneIndex(targetPctFtp)] ?? '');
    },
  };
}
