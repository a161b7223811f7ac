import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '@bunchline/core/contract/auth.ts';
import { FieldError } from '#mobile/components/ui/FieldError.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { ThemedTextInput } from '#mobile/components/ui/ThemedTextInput.tsx';
import { useFieldFrameStyle } from '#mobile/components/ui/useFieldFrameStyle.ts';
import { SIZES, SPACING } from '#mobile/constants/tokens.ts';

interface CodeFieldProps {
  label: string;
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

interface DigitBoxProps {
  digit: string;
  isFocused: boolean;
  isInvalid: boolean;
}

/** Keeps the digits of `text`. A whole code pasted after `previousCode` replaces it. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  const isWholeCodeAdded = addedDigits.length >= SIGN_IN_CODE_LENGTH;
  return (isWholeCodeAdded ? addedDigits : digits).slice(0, SIGN_IN_CODE_LENGTH);
}

function DigitBox({ digit, ...state }: DigitBoxProps): ReactNode {
  return (
    <View style={[useFieldFrameStyle(state), styles.box]}>
      <Text variant="figure">{digit}</Text>
    </View>
  );
}

/** One box per digit beneath a single invisible input, so that paste and autofill work. */
export function CodeField({ label, code, error, onChange }: CodeFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={code.charAt(index)}
              isFocused={index === code.length}
              isInvalid={error !== undefined && code === ''}
            />
          ))}
        </View>
        <ThemedTextInput
          aria-label={label}
          value={code}
          onChangeText={(text) => onChange(extractCode(text, code))}
          autoComplete="one-time-code"
          inputMode="numeric"
          autoFocus
          style={styles.input}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: SIZES.field },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
