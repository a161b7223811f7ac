import { useTranslation } from 'react-i18next';

import type { Confirmation } from '#mobile/lib/native/dialogs.ts';

import { useErrorToast } from './useErrorToast.ts';
import { useServices } from './useServices.ts';

interface ConfirmationRequest extends Omit<Confirmation, 'cancelLabel'> {
  cancelLabel?: string;
  /** If it returns a promise that rejects, the rider sees the error. */
  onConfirm: () => unknown;
}

/** Returns a function that asks in the system's dialog before it runs an action. */
export function useConfirmation(): (request: ConfirmationRequest) => void {
  const { t } = useTranslation();
  const { dialogs } = useServices().native;
  const showError = useErrorToast();
  return ({ onConfirm, ...confirmation }) => {
    dialogs
      .requestConfirmation({ cancelLabel: t('actions.cancel'), ...confirmation })
      .then((isConfirmed) => isConfirmed && onConfirm())
      .catch(showError);
  };
}
