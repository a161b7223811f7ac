import {
  importResultPageSchema,
  rideImportListSchema,
  type ImportResultPage,
  type ImportResultQuery,
  type RideImport,
} from '@bunchline/core/contract/rideImports.ts';

import type { ApiClient } from './client.ts';

export async function fetchRideImports(api: ApiClient): Promise<RideImport[]> {
  return (await api.requestJson('/ride-imports', rideImportListSchema)).items;
}

export function fetchImportResultPage(
  api: ApiClient,
  importId: string,
  params: ImportResultQuery,
): Promise<ImportResultPage> {
  return api.requestJson(`/ride-imports/${importId}/activities`, importResultPageSchema, {
    params,
  });
}
