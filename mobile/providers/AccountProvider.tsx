import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { SignedInAccountContext } from '#mobile/lib/hooks/useAccount.ts';
import type { Account } from '#mobile/lib/services/account/account.ts';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

/** Gives screens the account, and keeps it in sync with the server while they are mounted. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactNode {
  useEffect(() => account.lifecycle.emitSyncStart(), [account]);
  return (
    <SignedInAccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </SignedInAccountContext>
  );
}
