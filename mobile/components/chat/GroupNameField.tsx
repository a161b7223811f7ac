import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_GROUP_NAME_LENGTH, renameGroupRequestSchema } from '@bunchline/core/contract/chats.ts';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { useFormSubmit } from '#mobile/lib/hooks/useFormSubmit.ts';

interface GroupNameForm {
  control: Control<{ name: string }>;
  submitForm: () => void;
}

export function useGroupNameForm(
  currentName: string,
  saveName: (name: string) => Promise<void>,
): GroupNameForm {
  const form = useForm({
    resolver: zodResolver(renameGroupRequestSchema),
    values: { name: currentName },
  });
  const { submitForm } = useFormSubmit(form, 'name', ({ name }) => saveName(name));
  return { control: form.control, submitForm };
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
