import { focusManager, onlineManager } from '@tanstack/react-query';

import { APP_URL_PREFIX } from '@bunchline/core/contract/links.ts';
import { createApiClient, type ApiClient } from '#mobile/lib/api/client.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';

import { createDeviceContext, type AppDependencies, type DeviceContext } from './deviceContext.ts';
import { defineLocationTask } from './recording/locationTask.ts';
import { createSessionService, type SessionService } from './session.ts';
import { revokeQueuedToken } from './tokenRevocation.ts';

/** Another app passes a file as a `file:` URL on iOS and as a `content:` URL on Android. */
const FILE_URL_PATTERN = /^(file|content):/;

export interface AppServices extends DeviceContext {
  /** A client without a session, for signing in. */
  publicApi: ApiClient;
  session: SessionService;
}

/** Call it at module scope: it defines the location task, which runs without a React tree. */
export function createAppServices(dependencies: AppDependencies): AppServices {
  const device = createDeviceContext(dependencies);
  const session = createSessionService(device);
  defineLocationTask(device, session);
  return { ...device, publicApi: createApiClient(device.apiUrl), session };
}

/** Restores the session and follows the phone's state while the screens are mounted. */
export function startAppServices(services: AppServices): Unsubscribe {
  const { native, session, links, reportError } = services;

  function handleConnectivity(isOnline: boolean): void {
    onlineManager.setOnline(isOnline);
    if (isOnline) {
      revokeQueuedToken(services).catch(reportError);
    }
  }

  function handleAppState(isForeground: boolean): void {
    focusManager.setFocused(isForeground);
    if (isForeground && session.store.getState().status === 'unreadable') {
      void session.restoreSession();
    }
  }

  function handleUrl(url: string): void {
    if (url.startsWith(APP_URL_PREFIX)) {
      links.openPath(url.slice(APP_URL_PREFIX.length));
    } else if (FILE_URL_PATTERN.test(url)) {
      links.setState({ pendingFileUrl: url });
    }
  }

  void session.restoreSession();
  const subscriptions = [
    native.connectivity.subscribe(handleConnectivity),
    native.appState.subscribe(handleAppState),
    native.system.subscribeToUrls(handleUrl),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
