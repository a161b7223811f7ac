import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_DISPLAY_NAME_LENGTH } from '@bunchline/core/contract/users.ts';
import { getDisplayRange, type ProfileNumberName } from '@bunchline/core/profile/profileForm.ts';
import { DISPLAY_UNITS } from '@bunchline/core/units/conversions.ts';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { SectionHeader } from '#mobile/components/ui/SectionHeader.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import type { ProfileFormControl } from '#mobile/lib/hooks/useProfileForm.ts';

interface FieldProps {
  control: ProfileFormControl;
}

interface NumberFieldProps extends FieldProps {
  name: ProfileNumberName;
  unit: string;
  hint?: string;
  isDecimal?: boolean;
}

export function NumberField({
  name,
  isDecimal = false,
  ...fieldProps
}: NumberFieldProps): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'fields' });
  const { min, max } = getDisplayRange(name, useCurrentUser().units);
  return (
    <FormTextField
      {...fieldProps}
      name={name}
      label={t(name)}
      invalidMessage={t(isDecimal ? 'decimalInvalid' : 'integerInvalid', { min, max })}
      inputMode={isDecimal ? 'decimal' : 'numeric'}
      style={styles.cell}
    />
  );
}

export function DisplayNameField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'fields' });
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('displayName')}
      hint={t('displayNameHint')}
      invalidMessage={t('displayNameInvalid', { max: MAX_DISPLAY_NAME_LENGTH })}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

export function TrainingFields({ control }: FieldProps): ReactNode {
  const { t } = useTranslation(['settings', 'format']);
  const { units } = useCurrentUser();
  const weightUnit = t(`format:units.${DISPLAY_UNITS[units].weight}`);
  const heartRateUnit = t('format:units.beatsPerMinute');
  return (
    <>
      <View style={styles.intro}>
        <SectionHeader title={t('fields.trainingTitle')} />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('fields.trainingIntro')}
        </Text>
      </View>
      <View style={styles.row}>
        <NumberField control={control} name="ftpW" unit={t('format:units.watts')} />
        <NumberField control={control} name="weightKg" unit={weightUnit} isDecimal />
      </View>
      <View style={styles.row}>
        <NumberField control={control} name="maxHr" unit={heartRateUnit} />
        <NumberField control={control} name="restHr" unit={heartRateUnit} />
      </View>
    </>
  );
}

export function WeeklyHoursField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation(['settings', 'format']);
  return (
    <View style={styles.row}>
      <NumberField
        control={control}
        name="weeklyHours"
        unit={t('format:units.hours')}
        hint={t('fields.weeklyHoursHint')}
        isDecimal
      />
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
