import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { RouteSummary } from '@bunchline/core/contract/routes.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

/** Downloads the route with every point of its file, and opens the share sheet. */
export function useGpxExport(
  { id, name }: RouteSummary,
  onError: (error: Error) => void,
): UseMutationResult<void, Error, void> {
  const { files } = useAccount();
  return useMutation({
    mutationFn: () => files.shareDownload(`/routes/${id}/gpx`, { title: name, extension: 'gpx' }),
    onError,
  });
}
