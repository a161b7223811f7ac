import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportCard } from '#mobile/components/chat/ReportCard.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useReports } from '#mobile/lib/hooks/useModeration.ts';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const reportsQuery = useReports();
  const reports = reportsQuery.data;
  return (
    <Screen header={<Header title={t('reports.title')} />} onRefresh={reportsQuery.refetch}>
      {!reports && <QueryFallback query={reportsQuery} />}
      {reports?.length === 0 && (
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      )}
      {reports?.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
    </Screen>
  );
}
