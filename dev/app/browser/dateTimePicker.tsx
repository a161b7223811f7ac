import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import { SPACING, TYPOGRAPHY } from '@bunchline/mobile/constants/tokens.ts';
import type {
  DateTimePickerAdapter,
  PickerProps,
} from '@bunchline/mobile/lib/native/dateTimePicker.tsx';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function InputPicker({ mode, value, colorScheme, onChange }: PickerProps): ReactNode {
  return (
    <input
      autoFocus
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={format(value, INPUT_PATTERNS[mode])}
      onChange={({ target }) => {
        const selectedValue = parse(target.value, INPUT_PATTERNS[mode], value);
        if (isValid(selectedValue)) {
          onChange(selectedValue);
        }
      }}
      style={{
        colorScheme,
        marginTop: SPACING.sm,
        padding: SPACING.md,
        font: `${TYPOGRAPHY.body.fontSize}px system-ui`,
      }}
    />
  );
}

/** The native picker renders nothing in a browser, so the browser's own input stands in. */
export const browserDateTimePicker: DateTimePickerAdapter = { Picker: InputPicker };
