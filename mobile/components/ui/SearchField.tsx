import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { ThemedTextInput } from './ThemedTextInput.tsx';

interface SearchFieldProps {
  /** The placeholder and the screen reader's label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  maxLength?: number;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size="sm" />
      <ThemedTextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADII.full,
    backgroundColor: tones.neutral.container,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
}));
