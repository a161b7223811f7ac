import { subDays } from 'date-fns';

import { MAX_GROUP_NAME_LENGTH } from '@bunchline/core/contract/chats.ts';
import {
  MAX_EVENT_LOCATION_LENGTH,
  MAX_EVENT_NAME_LENGTH,
} from '@bunchline/core/contract/events.ts';
import {
  MAX_SEGMENT_LABEL_LENGTH,
  MAX_WORKOUT_TITLE_LENGTH,
} from '@bunchline/core/contract/plans.ts';
import { MAX_RIDE_TITLE_LENGTH } from '@bunchline/core/contract/rides.ts';
import { MAX_ROUTE_NAME_LENGTH } from '@bunchline/core/contract/routes.ts';
import { TEAM_NAME_LENGTH } from '@bunchline/core/contract/teams.ts';
import { MAX_DISPLAY_NAME_LENGTH } from '@bunchline/core/contract/users.ts';
import {
  addDaysToDate,
  countDaysBetween,
  getLocalDate,
  getWeekStart,
} from '@bunchline/core/localDate.ts';
import { generateCourse } from '@bunchline/dev/simulation/generateCourse.ts';
import { generateRide } from '@bunchline/dev/simulation/generateRide.ts';

import { connectChatUser, getTeamChatId } from './chat.ts';
import { createEvent, setRsvp } from './events.ts';
import { buildLivePosition, createShare } from './livePositions.ts';
import { buildSegment, buildWorkout, publishPlan } from './plans.ts';
import { saveRide } from './rides.ts';
import { importRoute } from './routes.ts';
import { createTeam } from './teams.ts';
import type { ServerHandle, TestUser } from './users.ts';

const COURSE_DISTANCE_M = 190_000;

const repeatToLength = (text: string, length: number) =>
  text.padEnd(length, ` ${text}`).slice(0, length);

const NAMES = {
  team: repeatToLength('Wolverhampton Women’s Mountain Wheelers', TEAM_NAME_LENGTH.max),
  admin: repeatToLength('Marguerite-Alexandrine Montgomery-Howard', MAX_DISPLAY_NAME_LENGTH),
  // Without a space at which to wrap.
  rider: repeatToLength('Wolfeschlegelsteinhausenbergerdorffmeyer', MAX_DISPLAY_NAME_LENGTH),
  group: repeatToLength('Wednesday morning mountain chaingang', MAX_GROUP_NAME_LENGTH),
  route: repeatToLength(
    'Marmotte by Glandon, Télégraphe, Galibier and Alpe d’Huez',
    MAX_ROUTE_NAME_LENGTH,
  ),
  event: repeatToLength('Northamptonshire Interclub Memorial Championships', MAX_EVENT_NAME_LENGTH),
  location: repeatToLength(
    'Overflow car park, Llanfairpwllgwyngyll Community Centre',
    MAX_EVENT_LOCATION_LENGTH,
  ),
  workout: repeatToLength(
    'Threshold over-unders with neuromuscular accelerations',
    MAX_WORKOUT_TITLE_LENGTH,
  ),
  segment: repeatToLength('Progressive warm-up with cadence changes', MAX_SEGMENT_LABEL_LENGTH),
  ride: repeatToLength(
    'Reconnaissance of the championship course into a headwind',
    MAX_RIDE_TITLE_LENGTH,
  ),
};

async function createGroupChat(
  server: ServerHandle,
  users: TestUser[],
  routeId: string,
  rideId: string,
) {
  const [owner, member] = await Promise.all(users.map((user) => connectChatUser(server, user)));
  const chatId = await owner.createGroup(users, NAMES.group);
  await owner.sendMessage(chatId, { kind: 'ride', cardId: rideId, body: '' });
  const card = await member.sendMessage(chatId, { kind: 'route', cardId: routeId, body: '' });
  await owner.sendMessage(chatId, {
    body: `Thanks @${NAMES.rider}`,
    mentions: [member.id],
    replyToId: card.id,
  });
  owner.socket.close();
  member.socket.close();
  return chatId;
}

/** Creates a team that uses miles, with every name at its length limit and figures to match. */
export async function createLongNamesTeam(server: ServerHandle, timeZone: string) {
  const today = getLocalDate(Date.now(), timeZone);
  const profile = { timeZone, units: 'imperial', ftpW: 388, weightKg: 104 } as const;
  const { admin, addMember } = await createTeam(server, {
    name: NAMES.team,
    timeZone,
    admin: { ...profile, displayName: NAMES.admin },
  });
  const rider = await addMember({ ...profile, displayName: NAMES.rider });
  const members = [admin, rider];

  const course = generateCourse({ seed: 1, distanceM: COURSE_DISTANCE_M, hilliness: 2 });
  const { id: routeId } = await importRoute(rider, { name: NAMES.route, segments: [course] });
  const startedAt = subDays(Date.now(), 1).toISOString();
  const ride = {
    title: NAMES.ride,
    startedAt,
    timeZone,
    samples: generateRide({ seed: 1, distanceM: COURSE_DISTANCE_M }),
  };
  const [{ id: rideId }] = await Promise.all(members.map((member) => saveRide(member, ride)));

  const eventFields = { name: NAMES.event, location: NAMES.location, startTime: '22:30', routeId };
  const { id: eventId } = await createEvent(admin, {
    ...eventFields,
    kind: 'group_ride',
    date: today,
  });
  const race = await createEvent(admin, { ...eventFields, date: addDaysToDate(today, 1) });
  for (const member of members) {
    await setRsvp(member, eventId);
    await setRsvp(member, race.id);
  }
  const { lat, lon } = course[0];
  await createShare(rider).sendPosition(buildLivePosition(0, { lat, lon, eventId, routeId }));

  const weekStart = getWeekStart(today);
  const segments = [buildSegment(4500, 105, NAMES.segment), buildSegment(15, 300, NAMES.segment)];
  const workout = buildWorkout({
    title: NAMES.workout,
    day: countDaysBetween(weekStart, today),
    segments,
  });
  await publishPlan(admin, members, weekStart, [workout]);

  return {
    adminEmail: admin.email,
    teamChatId: await getTeamChatId(admin),
    groupId: await createGroupChat(server, members, routeId, rideId),
    eventId,
    routeId,
    rideId,
  };
}
