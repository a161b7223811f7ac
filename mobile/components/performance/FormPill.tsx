import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrentForm } from '@bunchline/core/contract/performance.ts';
import { getFormBand, type FormBand } from '@bunchline/core/training/form.ts';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import type { Tone } from '#mobile/constants/theme.ts';

type Form = Pick<CurrentForm, 'tsb' | 'isProvisional'>;
type FormStatus = FormBand | 'provisional';

const TONES: Record<FormStatus, Tone> = {
  provisional: 'neutral',
  veryFresh: 'info',
  fresh: 'success',
  neutral: 'neutral',
  building: 'primary',
  overreaching: 'error',
};

export function getFormStatus({ tsb, isProvisional }: Form): FormStatus {
  return isProvisional ? 'provisional' : getFormBand(tsb);
}

export function FormPill({ form }: { form: Form }): ReactNode {
  const { t } = useTranslation('performance');
  const status = getFormStatus(form);
  return <StatusPill label={t(`form.statuses.${status}`)} tone={TONES[status]} />;
}
