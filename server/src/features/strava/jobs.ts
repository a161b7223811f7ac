import type { Job } from '#server/jobs/job.ts';

import { refreshLeaderboardJob } from './leaderboard.ts';
import { deleteExpiredActivitiesJob, refreshActivitiesJob } from './performance.ts';
import { revokeAccessJob } from './revocation.ts';
import { uploadRideJob } from './uploadJob.ts';
import { confirmDeauthorizationJob } from './webhook.ts';

export const stravaJobs: Job[] = [
  uploadRideJob,
  refreshLeaderboardJob,
  refreshActivitiesJob,
  deleteExpiredActivitiesJob,
  revokeAccessJob,
  confirmDeauthorizationJob,
];
