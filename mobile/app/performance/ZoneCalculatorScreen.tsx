import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrainingSettings } from '@bunchline/core/contract/rides.ts';
import { profileSchema } from '@bunchline/core/contract/users.ts';
import { getHrZoneRanges, getPowerZoneRanges } from '@bunchline/core/training/zones.ts';
import { parseDecimal } from '@bunchline/core/units/parseDecimal.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { ZoneTable } from '#mobile/components/performance/ZoneTable.tsx';
import { NumberField } from '#mobile/components/profile/ProfileFields.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { TitledCard } from '#mobile/components/ui/TitledCard.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useProfileForm, type ProfileFormControl } from '#mobile/lib/hooks/useProfileForm.ts';

const POWER_RANGES_PCT = getPowerZoneRanges(100);
const HR_RANGES_PCT = getHrZoneRanges(0, 100);

/** Null while the field is empty or invalid. */
function useFieldNumber(control: ProfileFormControl, name: keyof TrainingSettings): number | null {
  const text = useWatch({ control, name });
  return profileSchema.shape[name].safeParse(parseDecimal(text)).data ?? null;
}

export function ZoneCalculatorScreen(): ReactNode {
  const { t } = useTranslation(['performance', 'settings', 'format']);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { control, isDirty, isSubmitting, saveProfile } = useProfileForm('onTouched');
  const ftpW = useFieldNumber(control, 'ftpW');
  const restHr = useFieldNumber(control, 'restHr');
  const maxHr = useFieldNumber(control, 'maxHr');
  const hasHeartRates = restHr !== null && maxHr !== null;

  function handleSaved(): void {
    showToast(t('settings:profile.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('zones.title')} />}
      footer={
        isDirty && (
          <Button
            label={t('zones.save')}
            isLoading={isSubmitting}
            onPress={() => saveProfile(handleSaved)}
          />
        )
      }
    >
      <TitledCard
        title={t('zones.powerTitle')}
        summary={t(ftpW === null ? 'zones.powerPrompt' : 'zones.powerBasis')}
      >
        <View style={styles.fields}>
          <NumberField control={control} name="ftpW" unit={t('format:units.watts')} />
        </View>
        <ZoneTable
          kind="power"
          percentRanges={POWER_RANGES_PCT}
          ranges={ftpW === null ? [] : getPowerZoneRanges(ftpW)}
        />
      </TitledCard>
      <TitledCard
        title={t('zones.heartRateTitle')}
        summary={t(hasHeartRates ? 'zones.heartRateBasis' : 'zones.heartRatePrompt')}
      >
        <View style={styles.fields}>
          <NumberField control={control} name="maxHr" unit={t('format:units.beatsPerMinute')} />
          <NumberField control={control} name="restHr" unit={t('format:units.beatsPerMinute')} />
        </View>
        <ZoneTable
          kind="heartRate"
          percentRanges={HR_RANGES_PCT}
          ranges={hasHeartRates ? getHrZoneRanges(restHr, maxHr) : []}
        />
      </TitledCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: SPACING.sm } });
