import { createContext, use } from 'react';

import type { Membership } from '@bunchline/core/contract/teams.ts';

export const MembershipContext = createContext<Membership | null>(null);

/** For the screens of the main navigator, which is mounted only while the user is in a team. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) {
    throw new Error('useMembership must be called below MembershipContext');
  }
  return membership;
}
