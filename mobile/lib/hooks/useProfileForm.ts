import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, type Mode, useForm, useFormState } from 'react-hook-form';

import {
  createProfileFormSchema,
  createProfileFormValues,
  type ProfileFormOutput,
  type ProfileFormValues,
} from '@bunchline/core/profile/profileForm.ts';

import { useAccount } from './useAccount.ts';
import { useCurrentUser } from './useCurrentUser.ts';
import { useErrorToast } from './useErrorToast.ts';

export type ProfileFormControl = Control<ProfileFormValues, unknown, ProfileFormOutput>;

interface ProfileForm {
  control: ProfileFormControl;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Validates the form and queues the update, also offline. */
  saveProfile: (onSaved?: () => void) => void;
}

export function useProfileForm(validationMode: Mode = 'onSubmit'): ProfileForm {
  const user = useCurrentUser();
  const { profile } = useAccount();
  const showError = useErrorToast();
  const { control, handleSubmit } = useForm({
    mode: validationMode,
    resolver: zodResolver(createProfileFormSchema(user.units)),
    defaultValues: createProfileFormValues(user),
  });
  const { dirtyFields, isDirty, isSubmitting } = useFormState({ control });

  function saveProfile(onSaved?: () => void): void {
    const submitForm = handleSubmit(async (values) => {
      // An untouched weight would otherwise drift through its rounded value in pounds.
      const changedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
      await profile.updateProfile(Object.fromEntries(changedEntries));
      onSaved?.();
    });
    submitForm().catch(showError);
  }

  return { control, isDirty, isSubmitting, saveProfile };
}
