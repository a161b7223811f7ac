import { seedChat } from './chat.ts';
import type { SeedContext, SeedTeam } from './context.ts';
import { seedEvents, seedTodaysGroupRide } from './events.ts';
import { seedPlans } from './plans.ts';
import { seedRides } from './rides.ts';
import { seedRoutes } from './routes.ts';
import { seedStrava } from './strava.ts';
import { seedSuggestions } from './suggestions.ts';
import { seedTeam } from './team.ts';

const seedSteps: ((context: SeedContext, team: SeedTeam) => Promise<void>)[] = [
  seedRides,
  seedRoutes,
  // These three post in the team channel, oldest messages first.
  seedEvents,
  seedChat,
  seedTodaysGroupRide,
  seedPlans,
  seedSuggestions,
  seedStrava,
];

/** Creates the demonstration team and its history through the running server. */
export async function seedDatabase(context: SeedContext): Promise<void> {
  const team = await seedTeam(context);
  context.clock.setTimeMs(null);
  for (const runStep of seedSteps) {
    await runStep(context, team);
    context.clock.setTimeMs(null);
  }
}
