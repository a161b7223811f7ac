import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeekLoad } from '@bunchline/core/contract/performance.ts';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { TitledCard } from '#mobile/components/ui/TitledCard.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { WeekBars } from './WeekBars.tsx';

export function WeeklyLoadCard({ weeks }: { weeks: WeekLoad[] }): ReactNode {
  const { t } = useTranslation(['performance', 'rides']);
  const { formatClock, formatDate, formatDistance, formatNumber } = useFormatters();
  const currentIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const week = weeks[selectedIndex];
  if (!week || weeks.every(({ rideCount }) => rideCount === 0)) {
    return null;
  }

  const summary = t(selectedIndex === currentIndex ? 'weeks.currentWeek' : 'weeks.earlierWeek', {
    date: formatDate(week.weekStart, 'dayMonth'),
    count: week.rideCount,
  });
  return (
    <TitledCard title={t('weeks.title')} summary={summary}>
      <StatGrid columnCount={3}>
        <Stat
          size="small"
          label={t('rides:stats.tss')}
          value={formatNumber(week.tss)}
          color="primary"
        />
        <Stat size="small" label={t('rides:stats.time')} value={formatClock(week.durationS)} />
        <Stat
          size="small"
          label={t('rides:stats.distance')}
          {...formatDistance(week.distanceM, 0)}
        />
      </StatGrid>
      <WeekBars
        weeks={weeks}
        selectedIndex={selectedIndex}
        selectionLabel={t('weeks.selection', { summary, tss: formatNumber(week.tss) })}
        onSelect={setSelectedIndex}
      />
    </TitledCard>
  );
}
