import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GridRow } from '@bunchline/core/contract/plans.ts';
import { getSum } from '@bunchline/core/statistics.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useChangePlans } from '#mobile/lib/hooks/useCoaching.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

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
  const { formatNumber } = useFormatters();
  const publishedCount = rows.filter(({ isPublished }) => isPublished).length;
  const missedCount = getSum(rows.map((row) => row.missedCount));
  const fatiguedCount = rows.filter(({ hasHighFatigue }) => hasHighFatigue).length;
  return (
    <View style={styles.summary}>
      <UnsentChangeNotices />
      <Card>
        <StatGrid columnCount={3}>
          <Stat
            size="small"
            label={t('published')}
            value={t('fraction', { part: publishedCount, total: rows.length })}
          />
          <Stat size="small" label={t('missed')} value={formatNumber(missedCount)} />
          <Stat size="small" label={t('tired')} value={formatNumber(fatiguedCount)} />
        </StatGrid>
      </Card>
      <DraftsNotice weekStart={weekStart} rows={rows} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
