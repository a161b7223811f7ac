import { getInvitePath } from '@bunchline/core/contract/invites.ts';

import { TeamScreen } from './TeamScreen.tsx';

export const TEAM_PATH = 'team';

export const teamScreens = {
  // The alias tells a rider who opens an invite that they are already in a team.
  Team: { screen: TeamScreen, linking: { path: TEAM_PATH, alias: [getInvitePath(':inviteCode')] } },
};
