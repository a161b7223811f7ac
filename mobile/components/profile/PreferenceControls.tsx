import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { profileSchema } from '@bunchline/core/contract/users.ts';
import {
  SegmentedControl,
  type SegmentedControlProps,
} from '#mobile/components/ui/SegmentedControl.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

function SegmentedField<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color="onSurfaceVariant">
        {props.label}
      </Text>
      <SegmentedControl {...props} />
    </View>
  );
}

export function UnitsControl(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'units' });
  const user = useCurrentUser();
  const { profile } = useAccount();
  const showError = useErrorToast();
  return (
    <SegmentedField
      label={t('label')}
      options={profileSchema.shape.units.options.map((value) => ({ value, label: t(value) }))}
      value={user.units}
      onChange={(units) => void profile.updateProfile({ units }).catch(showError)}
    />
  );
}

export function ThemeControl(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'theme' });
  const { preferences } = useServices();
  const currentTheme = useStore(preferences, (state) => state.theme);
  return (
    <SegmentedField
      label={t('label')}
      options={THEME_PREFERENCES.map((value) => ({ value, label: t(value) }))}
      value={currentTheme}
      onChange={(theme) => preferences.setState({ theme })}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
