import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import {
  DisplayNameField,
  TrainingFields,
  WeeklyHoursField,
} from '#mobile/components/profile/ProfileFields.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useProfileForm } from '#mobile/lib/hooks/useProfileForm.ts';
import { useUnsavedChangesGuard } from '#mobile/lib/hooks/useUnsavedChangesGuard.ts';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { control, isDirty, isSubmitting, saveProfile } = useProfileForm();
  const { disableGuard } = useUnsavedChangesGuard(isDirty);

  function handleSaved(): void {
    showToast(t('profile.saved'));
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('profile.edit')} />}
      footer={
        <Button
          label={t('common:actions.save')}
          size="large"
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={() => saveProfile(handleSaved)}
        />
      }
    >
      <DisplayNameField control={control} />
      <TrainingFields control={control} />
      <Text variant="caption" color="onSurfaceTertiary">
        {t('fields.historyNote')}
      </Text>
      <WeeklyHoursField control={control} />
    </Screen>
  );
}
