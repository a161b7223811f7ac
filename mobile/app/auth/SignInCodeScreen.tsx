import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
} from '@bunchline/core/contract/auth.ts';
import { CodeField } from '#mobile/components/auth/CodeField.tsx';
import { ResendCodeButton } from '#mobile/components/auth/ResendCodeButton.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { StepTitle } from '#mobile/components/onboarding/StepTitle.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { playHaptic } from '#mobile/components/ui/haptics.ts';
import { getErrorCode } from '#mobile/lib/errors.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { useSignIn } from '#mobile/lib/hooks/useSignIn.ts';
import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { reportError } = useServices();
  const { signIn } = useSignIn();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  function handleFailure(error: unknown): void {
    reportError(error);
    playHaptic('error');
    setErrorMessage(translateError(error));
    setIsSubmitting(false);
    // After any other failure, such as a lost connection, the same code can be sent again.
    if (getErrorCode(error) === 'invalid_code') {
      setCode('');
    }
  }

  function submitCode(completeCode: string): void {
    setIsSubmitting(true);
    signIn({ email, code: completeCode }).catch(handleFailure);
  }

  function changeCode(nextCode: string): void {
    if (isSubmitting) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={t('code.submit')}
          size="large"
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepTitle
        title={t('code.title')}
        intro={t('code.intro', {
          email,
          length: SIGN_IN_CODE_LENGTH,
          minutes: SIGN_IN_CODE_VALIDITY_MINUTES,
        })}
      />
      <CodeField label={t('code.label')} code={code} error={errorMessage} onChange={changeCode} />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </Screen>
  );
}
