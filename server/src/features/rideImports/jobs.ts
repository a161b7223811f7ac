import { reanalyzeRidesJob } from '#server/features/rides/reanalysis.ts';
import type { Job } from '#server/jobs/job.ts';

export const rideImportJobs: Job[] = [reanalyzeRidesJob];
