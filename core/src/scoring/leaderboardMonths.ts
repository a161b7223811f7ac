import type { Team } from '#core/contract/teams.ts';
import { addDaysToDate, getLocalDate, getMonth } from '#core/localDate.ts';

/** Members bring rides from before their team existed. */
const MIN_MONTH_COUNT = 12;

/** The YYYY-MM of an instant in the team's time zone. */
export function getTeamMonth({ timeZone }: Pick<Team, 'timeZone'>, timeMs: number): string {
  return getMonth(getLocalDate(timeMs, timeZone));
}

/** From the current month back to the team's first, and for at least a year. */
export function listLeaderboardMonths(
  team: Pick<Team, 'timeZone' | 'createdAt'>,
  nowMs: number,
): string[] {
  const firstMonth = getTeamMonth(team, Date.parse(team.createdAt));
  const months: string[] = [];
  let month = getTeamMonth(team, nowMs);
  while (month >= firstMonth || months.length < MIN_MONTH_COUNT) {
    months.push(month);
    month = getMonth(addDaysToDate(`${month}-01`, -1));
  }
  return months;
}
