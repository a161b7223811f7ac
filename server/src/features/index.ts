import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';
import type { Job } from '#server/jobs/job.ts';

import { registerAccountEndpoints } from './account/endpoints.ts';
import { accountJobs } from './account/jobs.ts';
import { registerAuthEndpoints } from './auth/endpoints.ts';
import { authJobs } from './auth/jobs.ts';
import { registerChatEndpoints } from './chat/endpoints.ts';
import { chatJobs } from './chat/jobs.ts';
import { registerEventEndpoints } from './events/endpoints.ts';
import { registerHealthEndpoints } from './health/endpoints.ts';
import { registerLivePositionEndpoints } from './livePositions/endpoints.ts';
import { livePositionJobs } from './livePositions/jobs.ts';
import { registerNotificationEndpoints } from './notifications/endpoints.ts';
import { notificationJobs } from './notifications/jobs.ts';
import { registerPerformanceEndpoints } from './performance/endpoints.ts';
import { registerPlanEndpoints } from './plans/endpoints.ts';
import { registerRideImportEndpoints } from './rideImports/endpoints.ts';
import { rideImportJobs } from './rideImports/jobs.ts';
import { registerRideEndpoints } from './rides/endpoints.ts';
import { reanalyzeRidesJob } from './rides/reanalysis.ts';
import { registerRouteEndpoints } from './routes/endpoints.ts';
import { deleteUnusedRoutesJob } from './routes/jobs.ts';
import { registerScoringEndpoints } from './scoring/endpoints.ts';
import { registerStravaEndpoints } from './strava/endpoints.ts';
import { stravaJobs } from './strava/jobs.ts';
import { registerSuggestionEndpoints } from './suggestions/endpoints.ts';
import { registerTeamEndpoints } from './teams/endpoints.ts';
import { registerUserEndpoints } from './users/endpoints.ts';

export function registerEndpoints(server: HttpServer, context: ServerContext): void {
  registerHealthEndpoints(server, context);
  registerAuthEndpoints(server, context);
  registerUserEndpoints(server, context);
  registerTeamEndpoints(server, context);
  registerChatEndpoints(server, context);
  registerNotificationEndpoints(server, context);
  registerRideEndpoints(server, context);
  registerRouteEndpoints(server, context);
  registerEventEndpoints(server, context);
  registerPerformanceEndpoints(server, context);
  registerScoringEndpoints(server, context);
  registerRideImportEndpoints(server, context);
  registerPlanEndpoints(server, context);
  registerSuggestionEndpoints(server, context);
  registerStravaEndpoints(server, context);
  registerLivePositionEndpoints(server, context);
  registerAccountEndpoints(server, context);
}

export const jobs: Job[] = [
  ...authJobs,
  ...chatJobs,
  ...notificationJobs,
  ...rideImportJobs,
  ...stravaJobs,
  ...livePositionJobs,
  ...accountJobs,
  reanalyzeRidesJob,
  deleteUnusedRoutesJob,
];
