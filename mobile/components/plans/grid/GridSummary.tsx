import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GridRow } from '@bunchline/core/contract/plans.ts';
import { createAgenda, listAttendedEvents } from '@bunchline/core/plans/agenda.ts';
import { getSum } from '@bunchline/core/statistics.ts';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useChangePlans } from '#mobile/lib/hooks/useCoaching.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useEventList } from '#mobile/lib/hooks/useEvents.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { formatRiderNames } from './formatRiderNames.ts';
import { UnsentChangeNotices } from '../UnsentChangeNotices.tsx';

interface GridSummaryProps {
  weekStart: string;
  rows: GridRow[];
}

function DraftsNotice({ weekStart, rows }: GridSummaryProps): ReactNode {
  const { t } = useTranslation('plans');
  const changePlans = useChangePlans();
  const requestConfirmation = useConfirmation();
  const drafts = rows.filter(({ status }) => status === 'draft');
  const count = drafts.length;

  function confirmPublication(): void {
    requestConfirmation({
      title: t('grid.publishDraftsTitle', { count }),
      message: t('grid.publishDraftsMessage', { names: formatRiderNames(drafts) }),
      confirmLabel: t('editor.publish'),
      onConfirm: () =>
        changePlans(
          { weekStart, action: { kind: 'publish_draft' }, plans: drafts },
          t('results.published', { count }),
        ),
    });
  }

  return (
    count > 0 && (
      <Notice
        tone="warning"
        icon="create-outline"
        message={t('grid.drafts', { count })}
        action={{ label: t('grid.publishDrafts', { count }), onPress: confirmPublication }}
      />
    )
  );
}

/** The team's totals for the week, and whatever has not reached the riders yet. */
export function GridSummary({ weekStart, rows }: GridSummaryProps): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'grid' });
  const { events } = useEventList();
  const today = useTodayDate();
  const conflictCount = rows
    .flatMap(({ riderId, days }) => createAgenda(days, listAttendedEvents(events, riderId), today))
    .filter((day) => day.conflictingRace).length;
  const publishedCount = rows.filter(({ isPublished }) => isPublished).length;
  const missedCount = getSum(rows.map((row) => row.missedCount));
  const fatiguedCount = rows.filter(({ hasHighFatigue }) => hasHighFatigue).length;
  return (
    <View style={styles.summary}>
      <View style={styles.totals}>
        <StatusPill
          tone={publishedCount === rows.length ? 'success' : 'neutral'}
          label={t('publishedCount', { publishedCount, total: rows.length })}
        />
        {missedCount > 0 && <StatusPill tone="error" label={t('missedCount', { missedCount })} />}
        {fatiguedCount > 0 && (
          <StatusPill tone="error" label={t('fatiguedCount', { fatiguedCount })} />
        )}
        {conflictCount > 0 && (
          <StatusPill tone="warning" label={t('conflictCount', { count: conflictCount })} />
        )}
      </View>
      {rows.every(({ status }) => status === null) && <Notice message={t('emptyHint')} />}
      <UnsentChangeNotices />
      <DraftsNotice weekStart={weekStart} rows={rows} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
});
