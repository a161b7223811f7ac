import { hasRole } from '@bunchline/core/contract/teams.ts';

import { useMembership } from './useMembership.ts';

/** Also true for an admin. */
export function useIsCoach(): boolean {
  return hasRole(useMembership().role, 'coach');
}
