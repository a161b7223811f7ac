import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createCodeRequestSchema } from '@bunchline/core/contract/auth.ts';
import { OperatorLinkRow } from '#mobile/components/account/OperatorLinks.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { BrandBanner } from '#mobile/components/onboarding/BrandBanner.tsx';
import { StepTitle } from '#mobile/components/onboarding/StepTitle.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { OfflineNotice } from '#mobile/components/ui/OfflineNotice.tsx';
import { useFormSubmit } from '#mobile/lib/hooks/useFormSubmit.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { useSignIn } from '#mobile/lib/hooks/useSignIn.ts';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const session = useStore(useServices().session.store);
  const { sendCode } = useSignIn();
  const form = useForm({
    resolver: zodResolver(createCodeRequestSchema),
    defaultValues: { email: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, 'email', async ({ email }) => {
    await sendCode(email);
    navigation.navigate('SignInCode', { email });
  });

  return (
    <Screen
      footer={
        <Button
          label={t('email.submit')}
          size="large"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <BrandBanner />
      <StepTitle title={t('email.title')} intro={t('email.intro')} />
      {session.status === 'signedOut' && session.isExpired && (
        <Notice message={t('email.expired')} />
      )}
      <OfflineNotice message={t('email.offline')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        hint={t('email.hint')}
        invalidMessage={t('email.invalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <OperatorLinkRow />
    </Screen>
  );
}
