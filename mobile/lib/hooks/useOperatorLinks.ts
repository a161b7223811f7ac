import { useEffect, useState } from 'react';

import type { OperatorLinks } from '@bunchline/core/contract/operator.ts';
import { fetchOperatorLinks } from '#mobile/lib/api/operator.ts';

import { useIsOnline } from './useIsOnline.ts';
import { useServices } from './useServices.ts';

/** Not a query, because the query cache belongs to an account and Sign-in has none. */
export function useOperatorLinks(): OperatorLinks | undefined {
  const { publicApi, reportError } = useServices();
  const isOnline = useIsOnline();
  const [links, setLinks] = useState<OperatorLinks>();

  useEffect(() => {
    if (isOnline) {
      fetchOperatorLinks(publicApi).then(setLinks).catch(reportError);
    }
  }, [isOnline, publicApi, reportError]);

  return links;
}
