import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  type TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { FieldError } from './FieldError.tsx';
import { Text } from './Text.tsx';
import { ThemedTextInput } from './ThemedTextInput.tsx';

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
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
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

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADII.md,
    borderCurve: 'continuous',
    backgroundColor: colors.fieldContainer,
  },
  // A shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: { flex: 1, minHeight: SIZES.field, paddingHorizontal: SPACING.lg },
  multilineInput: {
    minHeight: 2 * SIZES.field,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: SPACING.lg },
}));
