import { lightFormat } from 'date-fns/lightFormat';

import { useTodayMs } from './useTodayMs.ts';

/** Today on this phone, as YYYY-MM-DD. */
export function useTodayDate(): string {
  return lightFormat(useTodayMs(), 'yyyy-MM-dd');
}
