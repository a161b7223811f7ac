import { useStore } from 'zustand';

import type { User } from '@bunchline/core/contract/users.ts';

import { useAccount } from './useAccount.ts';

export function useCurrentUser(): User {
  return useStore(useAccount().profile.user);
}
