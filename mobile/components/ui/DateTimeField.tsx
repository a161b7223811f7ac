import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';
import { parseTimeOfDay } from '#mobile/lib/i18n/timeOfDay.ts';

import { SelectField, type SelectFieldProps } from './SelectField.tsx';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INITIAL_TIME = '09:00';

interface DateTimeFieldProps extends Pick<
  SelectFieldProps,
  'label' | 'placeholder' | 'error' | 'clearAction'
> {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, by `mode`. */
  value: string | null;
  onChange: (value: string) => void;
}

/** A field that opens the platform's picker. On iOS the picker takes the full width below it. */
export function DateTimeField({
  mode,
  value,
  onChange,
  clearAction,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { Picker } = useServices().native.dateTimePicker;
  const { colors, scheme } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const today = useTodayDate();
  const [isOpen, setIsOpen] = useState(false);

  const isDate = mode === 'date';
  const pickerValue = isDate ? parseISO(value ?? today) : parseTimeOfDay(value ?? INITIAL_TIME);
  const timeMs = pickerValue.getTime();
  const text = isDate ? formatDate(timeMs, 'full') : formatTime(timeMs);

  function clearValue(): void {
    setIsOpen(false);
    clearAction?.onPress();
  }

  return (
    <View>
      <SelectField
        {...fieldProps}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        text={value === null ? undefined : text}
        isExpanded={isOpen}
        clearAction={clearAction && { ...clearAction, onPress: clearValue }}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.picker}>
          <Picker
            mode={mode}
            value={pickerValue}
            accentColor={colors.primary}
            colorScheme={scheme}
            onChange={(selectedValue) => onChange(format(selectedValue, VALUE_PATTERNS[mode]))}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
