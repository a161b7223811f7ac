import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '#mobile/components/ui/ActionSheet.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

interface MonthPickerProps {
  /** YYYY-MM, newest first. */
  months: string[];
  month: string;
  onChange: (month: string) => void;
}

export function MonthPicker({ months, month, onChange }: MonthPickerProps): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'months' });
  const { formatMonth } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const index = months.indexOf(month);
  const previousMonth = months[index + 1];
  const nextMonth = months[index - 1];

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('previous')}
        isDisabled={!previousMonth}
        onPress={() => onChange(previousMonth ?? month)}
      />
      <Button
        variant="neutral"
        icon="calendar-outline"
        label={formatMonth(month)}
        onPress={() => setIsSheetVisible(true)}
        style={styles.month}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('next')}
        isDisabled={!nextMonth}
        onPress={() => onChange(nextMonth ?? month)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('title')}
        actions={months.map((option) => ({
          label: formatMonth(option),
          isSelected: option === month,
          onPress: () => onChange(option),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  month: { flex: 1 },
});
