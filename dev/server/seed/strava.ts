import type { SeedContext, SeedTeam } from './context.ts';

export async function seedStrava(_context: SeedContext, _team: SeedTeam): Promise<void> {}
