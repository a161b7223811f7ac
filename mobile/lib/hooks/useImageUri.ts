import { useEffect, useState } from 'react';

import { useAccount } from './useAccount.ts';
import { useIsOnline } from './useIsOnline.ts';

interface ImageUri {
  uri: string | null;
  hasFailed: boolean;
  retryLoad: () => void;
}

/**
 * Loads the local copy of a chat photo, and tries again when the connection returns. It is not a
 * query, because query results are persisted and a file URI does not outlive the process.
 */
export function useImageUri(mediaPath: string): ImageUri {
  const { media, reportError } = useAccount();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ mediaPath: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void media
      .loadMediaUri('image', mediaPath)
      .catch((error: unknown) => {
        reportError(error);
        return null;
      })
      .then((uri) => isCurrent && setResult({ mediaPath, uri }));
    return () => {
      isCurrent = false;
    };
  }, [media, reportError, mediaPath, isOnline, attemptCount]);

  // A recycled list row still holds the result for its previous message.
  const currentResult = result?.mediaPath === mediaPath ? result : null;
  return {
    uri: currentResult?.uri ?? null,
    hasFailed: currentResult?.uri === null,
    retryLoad() {
      setResult(null);
      setAttemptCount(attemptCount + 1);
    },
  };
}
