import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { Button } from '@bunchline/mobile/components/ui/Button.tsx';
import { Text } from '@bunchline/mobile/components/ui/Text.tsx';
import type { Confirmation, DialogAdapter } from '@bunchline/mobile/lib/native/dialogs.ts';
import { OverlayCard } from '#dev/app/OverlayCard.tsx';

interface OpenDialog extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const dialogStore = createStore<OpenDialog | null>(() => null);

/** `Alert.alert` does nothing in a browser, so `BrowserDialog` draws the dialog. */
export const browserDialogs: DialogAdapter = {
  requestConfirmation: (confirmation) =>
    new Promise((resolve) => dialogStore.setState({ ...confirmation, resolve }, true)),
};

export function BrowserDialog(): ReactNode {
  const dialog = useStore(dialogStore);
  if (!dialog) {
    return null;
  }

  const closeDialog = (isConfirmed: boolean): void => {
    dialogStore.setState(null, true);
    dialog.resolve(isConfirmed);
  };
  return (
    <OverlayCard onClose={() => closeDialog(false)}>
      <Text variant="headline">{dialog.title}</Text>
      {dialog.message !== undefined && <Text color="onSurfaceVariant">{dialog.message}</Text>}
      <Button
        label={dialog.confirmLabel}
        variant={dialog.isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeDialog(true)}
      />
      <Button label={dialog.cancelLabel} variant="neutral" onPress={() => closeDialog(false)} />
    </OverlayCard>
  );
}
