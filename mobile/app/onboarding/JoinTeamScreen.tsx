import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INVITE_CODE_LENGTH, joinTeamRequestSchema } from '@bunchline/core/contract/teams.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { PrivacySummary } from '#mobile/components/onboarding/PrivacySummary.tsx';
import { StepTitle } from '#mobile/components/onboarding/StepTitle.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { OfflineNotice } from '#mobile/components/ui/OfflineNotice.tsx';
import { useFormSubmit } from '#mobile/lib/hooks/useFormSubmit.ts';
import { useJoinTeam } from '#mobile/lib/hooks/useTeam.ts';

type JoinTeamScreenProps = StaticScreenProps<{ inviteCode: string } | undefined>;

/** An invite link only fills the code in, because joining shares the rider's data with the team. */
export function JoinTeamScreen({ route }: JoinTeamScreenProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const joinTeam = useJoinTeam();
  const form = useForm({
    resolver: zodResolver(joinTeamRequestSchema),
    values: { inviteCode: route.params?.inviteCode ?? '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, 'inviteCode', ({ inviteCode }) =>
    joinTeam.mutateAsync(inviteCode),
  );

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={t('join.submit')}
          size="large"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StepTitle title={t('join.title')} intro={t('join.intro')} />
      <OfflineNotice message={t('offline')} />
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('join.label')}
        placeholder={t('join.placeholder')}
        invalidMessage={t('join.invalid', { length: INVITE_CODE_LENGTH })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PrivacySummary />
    </Screen>
  );
}
