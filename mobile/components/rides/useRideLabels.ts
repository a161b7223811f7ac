import { useTranslation } from 'react-i18next';

import type { Ride } from '@bunchline/core/contract/rides.ts';
import { getLocalTime } from '@bunchline/core/localDate.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';

const DAY_PERIODS = [
  { name: 'night', endHour: 4 },
  { name: 'morning', endHour: 11 },
  { name: 'lunch', endHour: 14 },
  { name: 'afternoon', endHour: 17 },
  { name: 'evening', endHour: 21 },
] as const;

interface RideLabels {
  /** The name of a ride without a title, such as "Morning ride". */
  defaultTitle: string;
  /** "Today, 08:30", in the time zone where the ride took place. */
  startLabel: string;
}

export function useRideLabels({
  startedAt,
  timeZone,
}: Pick<Ride, 'startedAt' | 'timeZone'>): RideLabels {
  const { t } = useTranslation('rides');
  const { formatDayAndTime } = useFormatters();
  const { clock } = useServices();
  const { date, time, hour } = getLocalTime(Date.parse(startedAt), timeZone);
  const period = DAY_PERIODS.find(({ endHour }) => hour < endHour)?.name ?? 'night';
  return {
    defaultTitle: t(`defaultTitles.${period}`),
    startLabel: formatDayAndTime(`${date}T${time}`, clock.getTimeMs()),
  };
}
