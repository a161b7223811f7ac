import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

export interface RideService {}

export async function loadRideService(
  context: AccountContext,
  services: { profile: object },
): Promise<RideService> {
  return {};
}
