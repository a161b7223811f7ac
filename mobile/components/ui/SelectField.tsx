import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '#mobile/constants/tokens.ts';

import type { ButtonAction } from './Button.tsx';
import { FieldError } from './FieldError.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { useFieldFrameStyle } from './useFieldFrameStyle.ts';

export interface SelectFieldProps {
  label: string;
  icon: IconName;
  /** The selected value. Without one, the field shows `placeholder`. */
  text: string | undefined;
  placeholder?: string;
  error?: string;
  /** Whether the field's picker is open. */
  isExpanded: boolean;
  /** Offered while the field has a value. */
  clearAction?: ButtonAction;
  onPress: () => void;
}

/** A form field whose value is chosen in a picker instead of typed. */
export function SelectField({
  label,
  icon,
  text,
  placeholder = '',
  error,
  isExpanded,
  clearAction,
  onPress,
}: SelectFieldProps): ReactNode {
  const frameStyle = useFieldFrameStyle({ isFocused: isExpanded, isInvalid: error !== undefined });
  const hasValue = text !== undefined;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={[frameStyle, styles.box]}>
        <Touchable
          aria-label={`${label}: ${text ?? placeholder}`}
          aria-expanded={isExpanded}
          accessibilityHint={error}
          feedback="fade"
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}
        >
          <Icon name={icon} color={hasValue ? 'primary' : 'onSurfaceTertiary'} />
          <Text color={hasValue ? 'onSurface' : 'onSurfaceTertiary'} style={styles.text}>
            {text ?? placeholder}
          </Text>
        </Touchable>
        {hasValue && clearAction && (
          <IconButton {...clearAction} icon="close-circle" variant="plain" style={styles.clear} />
        )}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  clear: { marginRight: SPACING.xs },
});
