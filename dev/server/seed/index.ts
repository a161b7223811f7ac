import type { SeedContext, SeedTeam } from './context.ts';
import { seedRides } from './rides.ts';
import { seedTeam } from './team.ts';

const seedSteps: ((context: SeedContext, team: SeedTeam) => Promise<void>)[] = [seedRides];

/** Creates the demonstration team and its history through the running server. */
export async function seedDatabase(context: SeedContext): Promise<void> {
  const team = await seedTeam(context);
  context.clock.setTimeMs(null);
  for (const runStep of seedSteps) {
    await runStep(context, team);
    context.clock.setTimeMs(null);
  }
}
