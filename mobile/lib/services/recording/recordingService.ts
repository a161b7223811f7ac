import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

export interface RecordingService {}

export async function loadRecordingService(
  context: AccountContext,
  services: { profile: object; sensors: object; rides: object },
): Promise<RecordingService> {
  return {};
}
