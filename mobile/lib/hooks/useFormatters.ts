import { useStore } from 'zustand';

import { createFormatters, type Formatters } from '#mobile/lib/i18n/formatters.ts';

import { useAccount } from './useAccount.ts';

export function useFormatters(): Formatters {
  const units = useStore(useAccount().profile.user, (user) => user.units);
  return createFormatters(units);
}
