import type { Job } from '#server/jobs/job.ts';

import { deleteIncompleteMediaJob, deleteOrphanedMediaJob } from './media/jobs.ts';
import { emailMentionJob, notifyOfMessageJob } from './notifications/jobs.ts';

export const chatJobs: Job[] = [
  notifyOfMessageJob,
  emailMentionJob,
  deleteOrphanedMediaJob,
  deleteIncompleteMediaJob,
];
