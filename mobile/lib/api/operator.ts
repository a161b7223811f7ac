import { operatorLinksSchema, type OperatorLinks } from '@bunchline/core/contract/operator.ts';

import type { ApiClient } from './client.ts';

export function fetchOperatorLinks(api: ApiClient): Promise<OperatorLinks> {
  return api.requestJson('/operator', operatorLinksSchema);
}
