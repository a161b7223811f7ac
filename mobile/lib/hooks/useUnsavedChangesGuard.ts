import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation.ts';

interface UnsavedChangesGuard {
  /** Call it after a successful save, before navigating away. */
  disableGuard: () => void;
}

/** Asks before the screen is closed, by button or gesture, while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    requestConfirmation({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
