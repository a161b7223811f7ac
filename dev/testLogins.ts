import type { Role } from '@bunchline/core/contract/teams.ts';

interface TestLogin {
  email: string;
  displayName: string;
}

export const TEST_LOGINS: Record<Role, TestLogin> = {
  rider: { email: 'rider@example.test', displayName: 'Maya Lindqvist' },
  coach: { email: 'coach@example.test', displayName: 'Tomás Ferreira' },
  admin: { email: 'admin@example.test', displayName: 'Priya Raman' },
};
