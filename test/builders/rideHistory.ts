import { sql } from 'kysely';

import type { Database } from '@bunchline/server/database/database.ts';

/** Gives each member a copy of one ride per day, with a random load and random bests. */
export async function insertDailyRides(
  database: Database,
  rideId: string,
  dayCount: number,
): Promise<void> {
  await sql`
    with copies as (
      select gen_random_uuid() as id, user_id, now() - age * interval '1 day' as started_at,
        current_date - age as local_date, 150 * random() as tss, (150 * random())::integer as points
      from generate_series(${dayCount}::integer - 1, 0, -1) as age, memberships
      order by age desc
    ), new_ids as (
      insert into ride_ids select id, user_id from copies
    ), new_rides as (
      insert into rides
      select ride.* from rides as original, copies, jsonb_populate_record(original, to_jsonb(copies)) as ride
      where original.id = ${rideId}
      returning id, user_id, started_at, power_bests
    )
    insert into power_bests (ride_id, user_id, started_at, duration_s, watts)
    select id, user_id, started_at, "durationS", watts * (0.5 + random())
    from new_rides, jsonb_to_recordset(power_bests) as best ("durationS" integer, watts integer)
  `.execute(database);
  // Autovacuum would have processed a history of this age.
  await sql`vacuum analyze`.execute(database);
}
