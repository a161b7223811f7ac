import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#mobile/components/ui/Button.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useNowMs } from '#mobile/lib/hooks/useNowMs.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { useSignIn } from '#mobile/lib/hooks/useSignIn.ts';

const RESEND_DELAY_S = 60;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

/** Counts down first, because a new code cancels one that may still be on its way. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation('auth');
  const { clock } = useServices();
  const { sendCode } = useSignIn();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const nowMs = useNowMs(1000);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const [isSending, setIsSending] = useState(false);

  function resendCode(): void {
    setIsSending(true);
    sendCode(email)
      .then(() => {
        setSentAtMs(clock.getTimeMs());
        showToast(t('code.resent'));
        onSent();
      })
      .catch(showError)
      .finally(() => setIsSending(false));
  }

  const elapsedS = Math.max(0, Math.round((nowMs - sentAtMs) / 1000));
  return elapsedS < RESEND_DELAY_S ? (
    <Text variant="bodySmall" color="onSurfaceTertiary" isTabular>
      {t('code.resendCountdown', { seconds: RESEND_DELAY_S - elapsedS })}
    </Text>
  ) : (
    <Button label={t('code.resend')} variant="text" isLoading={isSending} onPress={resendCode} />
  );
}
