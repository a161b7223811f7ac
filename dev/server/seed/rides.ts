import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { getISODay } from 'date-fns/getISODay';
import { setHours } from 'date-fns/setHours';
import { setISODay } from 'date-fns/setISODay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subWeeks } from 'date-fns/subWeeks';

import type { SaveRideRequest } from '@bunchline/core/contract/rides.ts';
import type { User } from '@bunchline/core/contract/users.ts';
import { requireSuccess } from '@bunchline/test/support/httpClient.ts';
import { generateRide } from '#dev/simulation/generateRide.ts';
import { createRandom, type Random } from '#dev/simulation/random.ts';

import type { SeedContext, SeedMember, SeedTeam } from './context.ts';

const TEST_LOGIN_HISTORY = { dayCount: 84, attendance: 0.85 };
/** Enough to fill the leaderboards, and short enough to keep the seed quick. */
const TEAMMATE_HISTORY = { dayCount: 21, attendance: 0.6 };

interface WeeklyRide {
  isoWeekday: number;
  startHour: number;
  /** Null leaves the ride with its default name. */
  titles: (string | null)[];
  distanceM: number;
  intensity: number;
  hilliness: number;
  isIndoor?: boolean;
  stopDurationS?: number;
}

const WEEKLY_RIDES: WeeklyRide[] = [
  {
    isoWeekday: 2,
    startHour: 19,
    titles: ['Sweet spot on the turbo', 'Turbo session'],
    distanceM: 28_000,
    intensity: 0.86,
    hilliness: 0.4,
    isIndoor: true,
  },
  {
    isoWeekday: 4,
    startHour: 17,
    titles: ['Thursday chaingang', 'Hill reps', null],
    distanceM: 34_000,
    intensity: 0.82,
    hilliness: 1.2,
  },
  {
    isoWeekday: 6,
    startHour: 8,
    titles: ['Saturday club run', 'Lake loop with the bunch', 'Three cols and a café'],
    distanceM: 72_000,
    intensity: 0.68,
    hilliness: 1.2,
    stopDurationS: 1500,
  },
  {
    isoWeekday: 7,
    startHour: 10,
    titles: ['Recovery spin', 'Coffee ride', null],
    distanceM: 24_000,
    intensity: 0.54,
    hilliness: 0.5,
  },
];

/** Older than 90 days, so that the all-time power curve differs from the recent one. */
const RACE_AGE_WEEKS = 26;
const RACE: WeeklyRide = {
  isoWeekday: 7,
  startHour: 10,
  titles: ['Club championship'],
  distanceM: 48_000,
  intensity: 0.98,
  hilliness: 1.4,
};

function createRideRequest(
  user: User,
  day: Date,
  weeklyRide: WeeklyRide,
  random: Random,
): SaveRideRequest {
  const { titles, isIndoor, stopDurationS } = weeklyRide;
  const samples = generateRide({
    seed: Math.floor(random.getUniform(0, 1e6)),
    distanceM: weeklyRide.distanceM * random.getUniform(0.75, 1.3),
    intensity: weeklyRide.intensity * random.getUniform(0.95, 1.05),
    hilliness: weeklyRide.hilliness * random.getUniform(0.7, 1.3),
    ftpW: user.ftpW ?? undefined,
    weightKg: user.weightKg ?? undefined,
    restHr: user.restHr ?? undefined,
    maxHr: user.maxHr ?? undefined,
    stops: stopDurationS ? [{ atS: 4500, durationS: stopDurationS, isPause: true }] : [],
  });
  return {
    startedAt: addMinutes(
      setHours(day, weeklyRide.startHour),
      random.getUniform(0, 50),
    ).toISOString(),
    timeZone: user.timeZone,
    title: titles[Math.floor(random.getUniform(0, titles.length))],
    samples: isIndoor ? samples.map(({ lat, lon, altM, ...readings }) => readings) : samples,
  };
}

async function seedRideHistory(
  { user, client }: SeedMember,
  { dayCount, attendance }: typeof TEST_LOGIN_HISTORY,
  today: Date,
  random: Random,
): Promise<void> {
  for (let ageDays = dayCount; ageDays > 0; ageDays -= 1) {
    const day = subDays(today, ageDays);
    const weeklyRide = WEEKLY_RIDES.find(({ isoWeekday }) => isoWeekday === getISODay(day));
    if (weeklyRide && random.getUniform(0, 1) < attendance) {
      await requireSuccess(
        client.put(`/rides/${randomUUID()}`, createRideRequest(user, day, weeklyRide, random)),
      );
    }
  }
}

export async function seedRides({ clock }: SeedContext, team: SeedTeam): Promise<void> {
  const today = startOfDay(clock.getTimeMs());
  const testLogins = [team.admin, team.coach, team.rider];
  await Promise.all(
    team.members.map((member, index) => {
      const history = testLogins.includes(member) ? TEST_LOGIN_HISTORY : TEAMMATE_HISTORY;
      return seedRideHistory(member, history, today, createRandom(index));
    }),
  );

  const raceDay = setISODay(subWeeks(today, RACE_AGE_WEEKS), RACE.isoWeekday);
  const race = createRideRequest(team.rider.user, raceDay, RACE, createRandom(0));
  await requireSuccess(team.rider.client.put(`/rides/${randomUUID()}`, race));
}
