import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import type { LocalFile } from '#mobile/lib/native/files.ts';

/** Returns a function that opens the system's file picker. Cancelling it calls nothing. */
export function useFilePicker(onPick: (file: LocalFile) => void | Promise<void>): () => void {
  const { files } = useAccount();
  const showError = useErrorToast();

  async function pickFile(): Promise<void> {
    const file = await files.pickFile();
    if (file) {
      await onPick(file);
    }
  }

  return () => void pickFile().catch(showError);
}
