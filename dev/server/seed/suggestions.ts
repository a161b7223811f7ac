import type { SeedContext, SeedTeam } from './context.ts';

export async function seedSuggestions(_context: SeedContext, _team: SeedTeam): Promise<void> {}
