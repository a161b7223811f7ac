import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  type TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { SIZES, SPACING } from '#mobile/constants/tokens.ts';

import { FieldError } from './FieldError.tsx';
import { Text } from './Text.tsx';
import { ThemedTextInput } from './ThemedTextInput.tsx';
import { useFieldFrameStyle } from './useFieldFrameStyle.ts';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown after the value, such as "W". */
  unit?: string;
  hint?: string;
  /** Replaces the hint and marks the field as invalid. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle({ isFocused, isInvalid: error !== undefined });
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={[frameStyle, styles.box]}>
        <ThemedTextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {unit !== undefined && (
          <Text aria-hidden color="onSurfaceTertiary" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="onSurfaceTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minHeight: SIZES.field, paddingHorizontal: SPACING.lg },
  multilineInput: {
    minHeight: 2 * SIZES.field,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: SPACING.lg },
});
