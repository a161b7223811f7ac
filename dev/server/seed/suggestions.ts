import { requireSuccess } from '@bunchline/test/support/httpClient.ts';

import type { SeedContext, SeedTeam } from './context.ts';

/** Requests one suggestion for each test login, from its seeded rides, plan and races. */
export async function seedSuggestions(_context: SeedContext, team: SeedTeam): Promise<void> {
  for (const { client } of [team.rider, team.coach, team.admin]) {
    await requireSuccess(client.post('/suggestions'));
  }
}
