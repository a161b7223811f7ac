import type { Job } from '#server/jobs/job.ts';

import { deleteUnusedRoutes } from './queries.ts';

/** Also periodic, since deleting an event or an account can leave a route unused. */
export const deleteUnusedRoutesJob: Job = {
  name: 'delete_unused_routes',
  schedule: '40 * * * *',
  run: ({ database }) => deleteUnusedRoutes(database),
};
