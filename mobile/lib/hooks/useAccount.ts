import { createContext, use } from 'react';

import type { Account } from '#mobile/lib/services/account/account.ts';

export const SignedInAccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(SignedInAccountContext);
  if (!account) {
    throw new Error('useAccount must be called below AccountProvider');
  }
  return account;
}
