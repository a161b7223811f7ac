import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createTeamRequestSchema, TEAM_NAME_LENGTH } from '@bunchline/core/contract/teams.ts';
import { TEAM_PATH } from '#mobile/app/team/screens.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { StepTitle } from '#mobile/components/onboarding/StepTitle.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { OfflineNotice } from '#mobile/components/ui/OfflineNotice.tsx';
import { useFormSubmit } from '#mobile/lib/hooks/useFormSubmit.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { useCreateTeam } from '#mobile/lib/hooks/useTeam.ts';

const formSchema = createTeamRequestSchema.pick({ name: true });

export function CreateTeamScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const { links } = useServices();
  const createTeam = useCreateTeam();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, 'name', async ({ name }) => {
    await createTeam.mutateAsync(name);
    // The link waits until Profile Setup is complete, then shows the new admin the invite code.
    links.openPath(TEAM_PATH);
  });

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={t('create.submit')}
          size="large"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StepTitle title={t('create.title')} intro={t('create.intro')} />
      <OfflineNotice message={t('offline')} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('create.label')}
        hint={t('create.hint', TEAM_NAME_LENGTH)}
        invalidMessage={t('create.invalid', TEAM_NAME_LENGTH)}
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
