import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '#mobile/components/layout/Screen.tsx';
import { StepTitle } from '#mobile/components/onboarding/StepTitle.tsx';
import { UnitsControl } from '#mobile/components/profile/PreferenceControls.tsx';
import {
  DisplayNameField,
  TrainingFields,
  WeeklyHoursField,
} from '#mobile/components/profile/ProfileFields.tsx';
import { ProfileSaveFailure } from '#mobile/components/profile/ProfileSaveFailure.tsx';
import { StravaSettingsGroup } from '#mobile/components/strava/StravaSettingsGroup.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { useProfileForm } from '#mobile/lib/hooks/useProfileForm.ts';

/** The root navigator leaves this screen as soon as the user has a name. */
export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const { control, isSubmitting, saveProfile } = useProfileForm();
  return (
    <Screen
      footer={
        <Button
          label={t('common:actions.continue')}
          size="large"
          isLoading={isSubmitting}
          onPress={saveProfile}
        />
      }
    >
      <StepTitle title={t('profile.title')} intro={t('profile.intro')} />
      <ProfileSaveFailure />
      <DisplayNameField control={control} />
      <UnitsControl />
      <TrainingFields control={control} />
      <WeeklyHoursField control={control} />
      <StravaSettingsGroup />
    </Screen>
  );
}
