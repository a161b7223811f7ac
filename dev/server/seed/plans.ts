import { randomUUID } from 'node:crypto';

import { parseISO } from 'date-fns/parseISO';

import {
  workoutLibrarySchema,
  type PlannedWorkout,
  type Workout,
} from '@bunchline/core/contract/plans.ts';
import {
  addDaysToDate,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStart,
} from '@bunchline/core/localDate.ts';
import { expandBlocks } from '@bunchline/core/workouts/blocks.ts';
import { requireSuccess } from '@bunchline/test/support/httpClient.ts';
import { generateRide } from '#dev/simulation/generateRide.ts';

import type { SeedContext, SeedMember, SeedTeam } from './context.ts';

const CAMP_DAY_COUNT = 3;
/** One teammate in this many has missed workouts. The plans of the others follow their rides. */
const MISSED_WORKOUT_INTERVAL = 4;

const CLUB_WORKOUTS: Omit<Workout, 'id'>[] = [
  {
    title: 'Turbo sweet spot',
    note: 'Fan on, two bottles. Hold 90 rpm in the blocks.',
    segments: expandBlocks([
      { repeatCount: 1, segments: [{ label: 'Warm-up', durationS: 420, targetPctFtp: 60 }] },
      {
        repeatCount: 3,
        segments: [
          { label: 'Sweet spot', durationS: 600, targetPctFtp: 90 },
          { label: 'Recover', durationS: 120, targetPctFtp: 55 },
        ],
      },
      { repeatCount: 1, segments: [{ label: 'Cool-down', durationS: 120, targetPctFtp: 50 }] },
    ]),
  },
  {
    title: 'Saturday with the bunch',
    note: 'Sit in, and keep your turns on the front short.',
    segments: [
      { label: 'Roll out', durationS: 900, targetPctFtp: 55 },
      { label: 'To the café', durationS: 3600, targetPctFtp: 68 },
      { label: 'The climb', durationS: 900, targetPctFtp: 85 },
      { label: 'Home', durationS: 3000, targetPctFtp: 65 },
    ],
  },
];

/** By day, in line with the seeded rides. */
const WEEK_TITLES = [
  null,
  'Turbo sweet spot',
  null,
  'Over-unders 3 × 9',
  null,
  'Saturday with the bunch',
  'Recovery spin',
];
const TEST_LOGIN_TODAY_TITLE = 'VO2 max 5 × 4';

async function seedLibrary({ client }: SeedMember): Promise<Workout[]> {
  for (const workout of CLUB_WORKOUTS) {
    await requireSuccess(client.put(`/workouts/${randomUUID()}`, workout));
  }
  return workoutLibrarySchema.parse(await requireSuccess(client.get('/workouts'))).items;
}

/** Gives the coach's grid a rider with high fatigue. */
async function seedTrainingCamp({ user, client }: SeedMember, today: string): Promise<void> {
  for (let dayNumber = 1; dayNumber <= CAMP_DAY_COUNT; dayNumber += 1) {
    const date = addDaysToDate(today, dayNumber - CAMP_DAY_COUNT - 1);
    const ftpW = user.ftpW ?? undefined;
    const ride = {
      title: `Training camp, day ${dayNumber}`,
      startedAt: parseISO(`${date}T13:00`).toISOString(),
      timeZone: user.timeZone,
      samples: generateRide({ seed: dayNumber, durationS: 9000, intensity: 0.68, ftpW }),
    };
    await requireSuccess(client.put(`/rides/${randomUUID()}`, ride));
  }
}

async function listRideDates({ database }: SeedContext, { user }: SeedMember): Promise<string[]> {
  const rides = await database
    .selectFrom('countedRides')
    .select('localDate')
    .where('userId', '=', user.id)
    .execute();
  return rides.map(({ localDate }) => localDate);
}

function createWorkouts(library: Workout[], titlesByDay: (string | null)[]): PlannedWorkout[] {
  return titlesByDay.flatMap((title, day) =>
    library
      .filter((workout) => workout.title === title)
      .map((workout) => ({ ...workout, id: randomUUID(), day })),
  );
}

/**
 * Publishes last week and this week for everyone, except that one teammate has drafts of this week
 * and the next. The second draft has a hard day before the seeded road race.
 */
export async function seedPlans(context: SeedContext, team: SeedTeam): Promise<void> {
  const today = getLocalDate(context.clock.getTimeMs(), team.timeZone);
  const currentWeekStart = getWeekStart(today);
  const testLogins = [team.admin, team.coach, team.rider];
  const [campRider, draftRider] = team.members.filter((member) => !testLogins.includes(member));
  const library = await seedLibrary(team.coach);

  async function seedMemberPlans(member: SeedMember, index: number): Promise<void> {
    const isTestLogin = testLogins.includes(member);
    const canMissWorkouts = isTestLogin || index % MISSED_WORKOUT_INTERVAL === 1;
    const rideDates = await listRideDates(context, member);

    for (const weekOffset of member === draftRider ? [-1, 0, 1] : [-1, 0]) {
      const weekStart = addDaysToDate(currentWeekStart, weekOffset * DAYS_PER_WEEK);
      const titles = WEEK_TITLES.map((title, day) => {
        const date = addDaysToDate(weekStart, day);
        if (isTestLogin && date === today) {
          return TEST_LOGIN_TODAY_TITLE;
        }
        return canMissWorkouts || date >= today || rideDates.includes(date) ? title : null;
      });
      const isDraft = member === draftRider && weekOffset >= 0;
      const workouts = createWorkouts(library, titles);
      await requireSuccess(
        team.coach.client.put(`/plan-changes/${randomUUID()}`, {
          weekStart,
          action: { kind: 'set', status: isDraft ? 'draft' : 'published', workouts },
          plans: [{ riderId: member.user.id, revisionId: null }],
        }),
      );
    }
  }

  if (campRider) {
    await seedTrainingCamp(campRider, today);
  }
  await Promise.all(team.members.map(seedMemberPlans));
}
