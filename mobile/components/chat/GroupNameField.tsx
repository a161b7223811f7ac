import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_GROUP_NAME_LENGTH, renameGroupRequestSchema } from '@bunchline/core/contract/chats.ts';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

interface GroupNameForm {
  control: Control<{ name: string }>;
  submitForm: () => void;
}

export function useGroupNameForm(
  currentName: string,
  saveName: (name: string) => Promise<void>,
): GroupNameForm {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(renameGroupRequestSchema),
    values: { name: currentName },
  });
  return {
    control,
    submitForm() {
      handleSubmit(({ name }) => saveName(name))().catch((error: unknown) =>
        setError('name', { type: 'server', message: translateError(error) }),
      );
    },
  };
}

interface GroupNameFieldProps {
  form: GroupNameForm;
  autoFocus?: boolean;
}

export function GroupNameField({ form, autoFocus }: GroupNameFieldProps): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <FormTextField
      control={form.control}
      name="name"
      label={t('group.name')}
      placeholder={t('group.namePlaceholder')}
      invalidMessage={t('group.nameInvalid', { maxLength: MAX_GROUP_NAME_LENGTH })}
      autoFocus={autoFocus}
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
    />
  );
}
