import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CurrentForm } from '@bunchline/core/contract/performance.ts';
import { Stat, StatGrid } from '#mobile/components/ui/Stat.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { FormPill, getFormStatus } from './FormPill.tsx';

interface FormSummaryProps {
  form: CurrentForm;
  /** Shown at the end of the heading. */
  accessory?: ReactNode;
}

/** The content of a card: today's fitness, fatigue and form, and what they mean. */
export function FormSummary({ form, accessory }: FormSummaryProps): ReactNode {
  const { t } = useTranslation('performance', { keyPrefix: 'form' });
  const { formatDate, formatNumber, formatSignedNumber } = useFormatters();
  const today = useTodayDate();
  const hasLoad = form.ctl > 0;

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="headline" style={styles.title}>
          {form.date < today
            ? t('earlierTitle', { date: formatDate(form.date, 'dayMonth') })
            : t('title')}
        </Text>
        {hasLoad && <FormPill form={form} />}
        {accessory}
      </View>
      <StatGrid columnCount={3}>
        <Stat label={t('fitness')} value={formatNumber(form.ctl)} unit={t('ctl')} color="primary" />
        <Stat label={t('fatigue')} value={formatNumber(form.atl)} unit={t('atl')} color="info" />
        <Stat label={t('form')} value={formatSignedNumber(form.tsb)} unit={t('tsb')} />
      </StatGrid>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {hasLoad ? t(`meanings.${getFormStatus(form)}`) : t('noLoad')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
