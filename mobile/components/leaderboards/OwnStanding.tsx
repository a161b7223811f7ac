import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointsEntry } from '@bunchline/core/contract/scoring.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

/** The rider's own rank and the gap to the next one. `entries` are in rank order. */
export function OwnStanding({ entries }: { entries: PointsEntry[] }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'standing' });
  const { formatNumber } = useFormatters();
  const { userId } = useAccount();
  const entry = entries.find((candidate) => candidate.userId === userId);

  function describeStanding({ rank, points, rideCount }: PointsEntry): string {
    if (rideCount === 0) {
      return t('noRides');
    }
    const entryAhead = entries.filter((other) => other.rank < rank).at(-1);
    return entryAhead
      ? t('behind', { count: entryAhead.points - points, name: getMemberName(entryAhead) })
      : t('leading');
  }

  return (
    entry && (
      <Card>
        <StatGrid columnCount={3}>
          <Stat
            label={t('rank')}
            value={formatNumber(entry.rideCount > 0 ? entry.rank : null)}
            unit={t('memberCount', { memberCount: entries.length })}
            color="primary"
          />
          <Stat label={t('points')} value={formatNumber(entry.points)} />
          <Stat label={t('rides')} value={formatNumber(entry.rideCount)} />
        </StatGrid>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {describeStanding(entry)}
        </Text>
      </Card>
    )
  );
}
