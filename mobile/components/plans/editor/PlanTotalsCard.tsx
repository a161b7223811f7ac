import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EditablePlan, RiderWeek } from '@bunchline/core/contract/plans.ts';
import { getWeekTotals, summarizeDays } from '@bunchline/core/plans/completion.ts';
import { projectWeekForm } from '@bunchline/core/plans/projectWeekForm.ts';
import { FormPill } from '#mobile/components/performance/FormPill.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { HoursStat, TssStat } from '../LoadStats.tsx';

interface PlanTotalsCardProps {
  plan: EditablePlan;
  /** The version that the coach edits. */
  week: RiderWeek;
}

export function PlanTotalsCard({ plan, week }: PlanTotalsCardProps): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'editor' });
  const { formatNumber, formatSignedNumber } = useFormatters();
  const { form } = plan;
  const { plannedDurationS, plannedTss } = getWeekTotals(summarizeDays(week, form.date));
  const hasLoad = form.ctl > 0 || plannedTss > 0;
  const projection = hasLoad && projectWeekForm(plan, week);
  return (
    <Card>
      <StatGrid columnCount={3}>
        <HoursStat durationS={plannedDurationS} />
        <TssStat tss={plannedTss} />
        {projection && (
          <Stat label={t('projectedForm')} value={formatSignedNumber(projection.tsb)} />
        )}
      </StatGrid>
      {projection && (
        <View style={styles.projection}>
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.explanation}>
            {t('projection', {
              tsb: formatSignedNumber(form.tsb),
              projectedTsb: formatSignedNumber(projection.tsb),
              ctl: formatNumber(form.ctl),
              projectedCtl: formatNumber(projection.ctl),
            })}
          </Text>
          <FormPill form={{ ...form, ...projection }} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  projection: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  explanation: { flex: 1 },
});
