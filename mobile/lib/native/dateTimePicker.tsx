import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';

export interface PickerProps {
  mode: 'date' | 'time';
  /** Read in the phone's time zone. */
  value: Date;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** The picker has closed itself and must be unmounted. */
  onClose: () => void;
}

export interface DateTimePickerAdapter {
  /** Open while it is mounted: in place on iOS, and as a dialog on Android. */
  Picker: ComponentType<PickerProps>;
}

function InlinePicker({ mode, value, accentColor, colorScheme, onChange }: PickerProps): ReactNode {
  // UIDatePicker has no confirmation and reports only changes, so opening it selects `value`.
  const selectInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    selectInitialValue();
  }, []);

  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      accentColor={accentColor}
      themeVariant={colorScheme}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />
  );
}

function DialogPicker({ mode, value, onChange, onClose }: PickerProps): ReactNode {
  // The library's component opens the dialog again whenever a callback changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_event, selectedValue) {
        onChange(selectedValue);
        onClose();
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const dateTimePickerAdapter: DateTimePickerAdapter = {
  Picker: Platform.OS === 'android' ? DialogPicker : InlinePicker,
};
