import { useTranslation } from 'react-i18next';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { countDaysBetween } from '@bunchline/core/localDate.ts';
import { useRouteSummaryFormatter } from '#mobile/components/routes/useRouteSummaryFormatter.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';
import { parseTimeOfDay } from '#mobile/lib/i18n/timeOfDay.ts';

/** A label is null when the event lacks what it describes. */
interface EventLabels {
  /** Days from today to the event; negative for a past event. */
  dayCount: number;
  countdownLabel: string | null;
  startTimeLabel: string | null;
  courseLabel: string | null;
}

export function useEventLabels({
  date,
  startTime,
  route,
}: Pick<TeamEvent, 'date' | 'startTime' | 'route'>): EventLabels {
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatters();
  const formatRouteSummary = useRouteSummaryFormatter();
  const dayCount = countDaysBetween(useTodayDate(), date);

  function getCountdownLabel(): string | null {
    if (dayCount < 0) {
      return null;
    }
    if (dayCount === 0) {
      return t('countdown.today');
    }
    return dayCount === 1 ? t('countdown.tomorrow') : t('countdown.later', { dayCount });
  }

  return {
    dayCount,
    countdownLabel: getCountdownLabel(),
    startTimeLabel: startTime && formatTime(parseTimeOfDay(startTime).getTime()),
    courseLabel: route && formatRouteSummary(route),
  };
}
