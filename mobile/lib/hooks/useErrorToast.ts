import { useToast } from '#mobile/components/ui/Toast.tsx';
import { translateError } from '#mobile/lib/i18n/errorMessages.ts';

import { useServices } from './useServices.ts';

/** Returns a handler for `catch` or `onError` that tells the rider why an action failed. */
export function useErrorToast(): (error: unknown) => void {
  const { reportError } = useServices();
  const { showToast } = useToast();
  return (error) => {
    reportError(error);
    showToast(translateError(error), 'error');
  };
}
