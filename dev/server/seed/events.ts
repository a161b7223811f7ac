import { createListSchema } from '@bunchline/core/contract/common.ts';
import type { EventFields } from '@bunchline/core/contract/events.ts';
import { routeSummarySchema } from '@bunchline/core/contract/routes.ts';
import {
  addDaysToDate,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStart,
} from '@bunchline/core/localDate.ts';
import { createEvent } from '@bunchline/test/builders/events.ts';
import { requireSuccess } from '@bunchline/test/support/httpClient.ts';

import type { SeedContext, SeedTeam } from './context.ts';

const SATURDAY = 5;
const SUNDAY = 6;

interface SeedEvent extends Partial<EventFields> {
  routeName?: string;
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
      routeName: 'Ten-mile time trial',
    },
    {
      kind: 'group_ride',
      name: 'Club run',
      date: today,
      startTime: '17:30',
      location: 'Market Square',
      notes: 'Steady pace, and nobody gets dropped. Bring lights and two tubes.',
      routeName: 'Saturday club run',
    },
    {
      name: 'Ridgeway Road Race',
      date: getDate(1, SUNDAY),
      startTime: '09:30',
      location: 'Ashbury village hall',
      notes:
        'Sign-on closes at 08:45, so bring your licence. The van leaves the clubhouse at 07:15.\nEntries: https://races.example.com/ridgeway',
      routeName: 'Spring road race, 8 laps',
    },
    {
      name: 'Airfield Criterium, round 2',
      date: getDate(3, SATURDAY),
      startTime: '13:15',
      location: 'Wroughton airfield',
      notes: '45 minutes plus five laps.',
    },
    {
      kind: 'group_ride',
      name: 'Three cols training day',
      date: getDate(5, SATURDAY),
      startTime: '08:00',
      location: 'Clubhouse',
      routeName: 'Three cols and a café',
    },
    {
      name: 'Regional Time Trial Championships',
      date: getDate(9, SUNDAY),
      notes: 'Start times are published the week before.',
      routeName: 'Ten-mile time trial',
    },
  ];
}

export async function seedEvents({ clock }: SeedContext, team: SeedTeam): Promise<void> {
  const { client } = team.coach;
  const today = getLocalDate(clock.getTimeMs(), team.timeZone);
  const routes = createListSchema(routeSummarySchema).parse(
    await requireSuccess(client.get('/routes')),
  ).items;

  for (const { routeName, ...fields } of listSeedEvents(today)) {
    const routeId = routes.find(({ name }) => name === routeName)?.id ?? null;
    await createEvent(client, { ...fields, routeId });
  }
}
