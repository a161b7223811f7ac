import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RIDE_TITLE_LENGTH, rideTitleSchema } from '@bunchline/core/contract/rides.ts';
import { TextField, type TextFieldProps } from '#mobile/components/ui/TextField.tsx';

/** Blank text is no title, which restores the ride's default name. */
export function parseRideTitle(text: string): string | null {
  return rideTitleSchema.safeParse(text).data ?? null;
}

export function RideTitleField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation('rides');
  return (
    <TextField
      label={t('titleLabel')}
      maxLength={MAX_RIDE_TITLE_LENGTH}
      returnKeyType="done"
      {...props}
    />
  );
}
