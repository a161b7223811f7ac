import {
  RSVP_STATUSES,
  type EventFields,
  type RsvpStatus,
} from '@bunchline/core/contract/events.ts';
import {
  addDaysToDate,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStart,
} from '@bunchline/core/localDate.ts';
import { createEvent, setRsvp } from '@bunchline/test/builders/events.ts';

import type { SeedContext, SeedTeam } from './context.ts';
import { getPastTimeMs } from './pastTime.ts';
import { getRouteId } from './routes.ts';

const SATURDAY = 5;
const SUNDAY = 6;
/** When the coach adds events, which is after today's conversation in the team channel. */
const POSTING_HOUR = 12;

interface SeedEvent extends Partial<EventFields> {
  routeName?: string;
  /** How long ago the event was added, which dates its card in the team channel. */
  ageDays?: number;
  /** The first names of the members who gave each answer. */
  rsvps?: Partial<Record<RsvpStatus, string[]>>;
}

function listSeedEvents(today: string): SeedEvent[] {
  const getDate = (weekOffset: number, day: number): string =>
    addDaysToDate(getWeekStart(today), weekOffset * DAYS_PER_WEEK + day);

  return [
    {
      name: 'Beacon Hill Climb',
      date: getDate(-10, SUNDAY),
      startTime: '10:00',
      location: 'Foot of Beacon Lane',
      routeName: 'Club hill climb',
    },
    {
      name: 'Airfield Criterium, round 1',
      date: getDate(-5, SATURDAY),
      startTime: '13:15',
      location: 'Wroughton airfield',
      notes: 'Jonas 4th, Chloé 2nd in the women’s race.',
    },
    {
      name: 'Club ten-mile time trial',
      date: getDate(-2, SATURDAY),
      startTime: '14:00',
      location: 'Lay-by on the old Bath road',
      rsvps: { going: ['Maya', 'Jonas', 'Sam', 'Owen'], no: ['Hana'] },
      routeName: 'Ten-mile time trial',
    },
    {
      name: 'Ridgeway Road Race',
      date: getDate(1, SUNDAY),
      startTime: '09:30',
      location: 'Ashbury village hall',
      notes:
        'Sign-on closes at 08:45, so bring your licence. The van leaves the clubhouse at 07:15.\nEntries: https://races.example.com/ridgeway',
      routeName: 'Spring road race, 8 laps',
      ageDays: 16,
      rsvps: {
        going: ['Maya', 'Jonas', 'Chloé', 'Luca', 'Sam'],
        maybe: ['Elin'],
        no: ['Priya', 'Owen', 'Hana'],
      },
    },
    {
      name: 'Airfield Criterium, round 2',
      date: getDate(3, SATURDAY),
      startTime: '13:15',
      location: 'Wroughton airfield',
      notes: '45 minutes plus five laps.',
      ageDays: 13,
      rsvps: { going: ['Jonas', 'Chloé'], maybe: ['Maya', 'Sam'] },
    },
    {
      kind: 'group_ride',
      name: 'Three cols training day',
      date: getDate(5, SATURDAY),
      startTime: '08:00',
      location: 'Clubhouse',
      routeName: 'Three cols and a café',
      ageDays: 10,
      rsvps: { going: ['Tomás', 'Priya', 'Maya', 'Elin', 'Hana', 'Maximiliane'], maybe: ['Owen'] },
    },
    {
      name: 'Regional Time Trial Championships',
      date: getDate(9, SUNDAY),
      notes: 'Start times are published the week before.',
      ageDays: 8,
      rsvps: { going: ['Sam'] },
      routeName: 'Ten-mile time trial',
    },
  ];
}

async function seedEvent(team: SeedTeam, seed: SeedEvent): Promise<void> {
  const { routeName, ageDays, rsvps = {}, ...fields } = seed;
  const routeId = routeName ? await getRouteId(team.coach.client, routeName) : null;
  const event = await createEvent(team.coach.client, { ...fields, routeId });
  for (const { user, client } of team.members) {
    const firstName = user.displayName?.split(' ')[0] ?? '';
    const status = RSVP_STATUSES.find((candidate) => rsvps[candidate]?.includes(firstName));
    if (status) {
      await setRsvp(client, event.id, status);
    }
  }
}

export async function seedEvents({ clock }: SeedContext, team: SeedTeam): Promise<void> {
  const nowMs = clock.getTimeMs();
  for (const event of listSeedEvents(getLocalDate(nowMs, team.timeZone))) {
    clock.setTimeMs(getPastTimeMs(event.ageDays ?? 0, POSTING_HOUR));
    await seedEvent(team, event);
  }
}

export function seedTodaysGroupRide({ clock }: SeedContext, team: SeedTeam): Promise<void> {
  const today = getLocalDate(clock.getTimeMs(), team.timeZone);
  clock.setTimeMs(getPastTimeMs(0, POSTING_HOUR));
  return seedEvent(team, {
    kind: 'group_ride',
    name: 'Club run',
    date: today,
    startTime: '17:30',
    location: 'Market Square',
    notes: 'Steady pace, and nobody gets dropped. Bring lights and two tubes.',
    routeName: 'Club run loop',
    rsvps: {
      going: ['Maya', 'Tomás', 'Priya', 'Jonas', 'Chloé', 'Sam', 'Elin', 'Luca'],
      maybe: ['Noor', 'Hana'],
      no: ['Owen'],
    },
  });
}
