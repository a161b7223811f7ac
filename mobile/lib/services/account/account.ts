import type { User } from '@bunchline/core/contract/users.ts';
import type { Credentials } from '#mobile/lib/api/client.ts';
import { loadChatService, type ChatService } from '#mobile/lib/services/chat/chatService.ts';
import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';
import { createEventService, type EventService } from '#mobile/lib/services/events/eventService.ts';
import {
  loadGroupRideService,
  type GroupRideService,
} from '#mobile/lib/services/groupRide/groupRideService.ts';
import { createMediaService, type MediaService } from '#mobile/lib/services/media/mediaService.ts';
import {
  loadNotificationService,
  type NotificationService,
} from '#mobile/lib/services/notifications/notificationService.ts';
import { createPlanService, type PlanService } from '#mobile/lib/services/plans/planService.ts';
import { loadProfileService, type ProfileService } from '#mobile/lib/services/profile.ts';
import {
  loadRecordingService,
  type RecordingService,
} from '#mobile/lib/services/recording/recordingService.ts';
import {
  loadRideImportService,
  type RideImportService,
} from '#mobile/lib/services/rides/rideImportService.ts';
import { loadRideService, type RideService } from '#mobile/lib/services/rides/rideService.ts';
import { createRouteService, type RouteService } from '#mobile/lib/services/routes/routeService.ts';
import {
  loadSensorService,
  type SensorService,
} from '#mobile/lib/services/sensors/sensorService.ts';

import { loadAccountContext, type AccountContext } from './accountContext.ts';
import { registerConnection } from './connection.ts';
import { registerRideReconnection } from './rideReconnection.ts';

/** One user's data and services on this phone. It lives outside React. */
export interface Account extends AccountContext {
  profile: ProfileService;
  notifications: NotificationService;
  sensors: SensorService;
  rides: RideService;
  recording: RecordingService;
  media: MediaService;
  chat: ChatService;
  plans: PlanService;
  events: EventService;
  routes: RouteService;
  rideImports: RideImportService;
  groupRide: GroupRideService;
}

/** Makes no network request. `initialUser` is required the first time that a user signs in here. */
export async function openAccount(
  device: DeviceContext,
  credentials: Credentials,
  userId: string,
  initialUser?: User,
): Promise<Account> {
  const context = await loadAccountContext(device, userId, credentials);
  registerConnection(context, credentials);

  const profile = await loadProfileService(context, initialUser);
  const notifications = await loadNotificationService(context, { profile });
  const sensors = await loadSensorService(context);
  const rides = await loadRideService(context, { profile });
  const routes = createRouteService(context);
  const recording = await loadRecordingService(context, { profile, sensors, rides });
  registerRideReconnection(context, recording);
  const media = createMediaService(context);
  const chat = await loadChatService(context, { notifications, media });
  const plans = createPlanService(context);
  const events = createEventService(context);
  const rideImports = await loadRideImportService(context);
  const groupRide = await loadGroupRideService(context, { profile, recording });
  return {
    ...context,
    profile,
    notifications,
    sensors,
    rides,
    recording,
    media,
    chat,
    plans,
    events,
    routes,
    rideImports,
    groupRide,
  };
}

export async function closeAccount({ lifecycle, queryClient, database }: Account): Promise<void> {
  await lifecycle.emitClose();
  queryClient.clear();
  await database.close();
}
