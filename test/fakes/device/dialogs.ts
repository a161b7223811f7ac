import type { Confirmation } from '@bunchline/mobile/lib/native/dialogs.ts';

export function createFakeDialogs() {
  let openDialog: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | undefined;
  return {
    requestConfirmation: (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => {
        openDialog = { ...confirmation, resolve };
      }),
    /** Returns the dialog that the press closed. Throws unless a dialog with this button is open. */
    pressButton(label: string): Confirmation {
      const dialog = openDialog;
      if (!dialog || ![dialog.confirmLabel, dialog.cancelLabel].includes(label)) {
        throw new Error(`No open dialog has the button "${label}": ${JSON.stringify(dialog)}`);
      }
      openDialog = undefined;
      dialog.resolve(label === dialog.confirmLabel);
      return dialog;
    },
  };
}
