import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormChartCard } from '#mobile/components/performance/FormChartCard.tsx';
import { WeeklyLoadCard } from '#mobile/components/performance/WeeklyLoadCard.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { EmptyState, ErrorState, LoadingState } from '#mobile/components/ui/StateViews.tsx';
import { useStravaPerformance } from '#mobile/lib/hooks/useStrava.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';

import { CacheStatus } from './CacheStatus.tsx';
import { StravaRideCard } from './StravaRideCard.tsx';
import { useReadAccessPrompt } from './useReadAccessPrompt.ts';

function PerformanceData(): ReactNode {
  const { t } = useTranslation('strava');
  const query = useStravaPerformance();
  if (!query.data) {
    return <QueryFallback query={query} />;
  }

  const { fetchedAt, refreshErrorCode, form, weeks, recentRides } = query.data;
  if (fetchedAt === null) {
    return refreshErrorCode === null ? (
      <LoadingState message={t('performance.loading')} />
    ) : (
      <ErrorState message={t('cache.failed', { reason: translateErrorCode(refreshErrorCode) })} />
    );
  }
  return (
    <>
      <CacheStatus cacheState={query.data} />
      {recentRides.length === 0 ? (
        <EmptyState
          icon="bicycle-outline"
          title={t('performance.emptyTitle')}
          message={t('performance.emptyMessage')}
        />
      ) : (
        <>
          <FormChartCard history={form} />
          <Notice tone="neutral" icon="lock-closed-outline" message={t('performance.privacy')} />
          <WeeklyLoadCard weeks={weeks} />
          <SectionHeader title={t('performance.recentRides')} />
          {recentRides.map((ride) => (
            <StravaRideCard key={ride.id} ride={ride} />
          ))}
        </>
      )}
    </>
  );
}

/** Form, weekly totals and recent rides from the rider's own Strava activities. */
export function StravaPerformance(): ReactNode {
  const { t } = useTranslation('strava', { keyPrefix: 'performance' });
  const accessPrompt = useReadAccessPrompt(t('connectMessage'));
  return accessPrompt ? (
    <EmptyState icon="pulse-outline" title={t('connectTitle')} {...accessPrompt} />
  ) : (
    <PerformanceData />
  );
}
