import { type FieldValues, type Path, type UseFormReturn, useFormState } from 'react-hook-form';

import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

import { useServices } from './useServices.ts';

interface FormSubmit {
  /** Does nothing while an earlier submission is pending. */
  submitForm: () => void;
  isSubmitting: boolean;
}

/** Sends a form's valid values. If `sendValues` rejects, `errorFieldName` shows the reason. */
export function useFormSubmit<Values extends FieldValues, Output>(
  { control, handleSubmit, setError }: UseFormReturn<Values, unknown, Output>,
  errorFieldName: Path<Values>,
  sendValues: (values: Output) => Promise<void>,
): FormSubmit {
  const { reportError } = useServices();
  const { isSubmitting } = useFormState({ control });

  function showError(error: unknown): void {
    reportError(error);
    setError(errorFieldName, { type: 'server', message: translateError(error) });
  }

  function submitForm(): void {
    if (!isSubmitting) {
      handleSubmit(sendValues)().catch(showError);
    }
  }

  return { submitForm, isSubmitting };
}
