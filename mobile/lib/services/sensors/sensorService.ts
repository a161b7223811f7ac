import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

export interface SensorService {}

export async function loadSensorService(context: AccountContext): Promise<SensorService> {
  return {};
}
