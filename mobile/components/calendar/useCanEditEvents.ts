import { hasRole } from '@bunchline/core/contract/teams.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';

export function useCanEditEvents(): boolean {
  return hasRole(useMembership().role, 'coach');
}
