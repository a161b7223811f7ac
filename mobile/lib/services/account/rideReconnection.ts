import type { RecordingService } from '#mobile/lib/services/recording/recordingService.ts';

import type { AccountContext } from './accountContext.ts';

// Both are Socket.IO's defaults.
const CONNECTION_TIMEOUT_MS = 20_000;
const HEARTBEAT_TIMEOUT_MS = 45_000;

/**
 * Socket.IO detects a lost connection and reconnects on timers, which Android stops while the screen
 * is off. During a ride the recorder's events replace them, so that chat resumes with the signal.
 */
export function registerRideReconnection(
  { clock, lifecycle, native, socket }: AccountContext,
  recording: Pick<RecordingService, 'store'>,
): void {
  let lastActivityMs = clock.getTimeMs();

  function recordActivity(): void {
    lastActivityMs = clock.getTimeMs();
  }

  function reconnectAfterTimeout(): void {
    const timeoutMs = socket.connected ? HEARTBEAT_TIMEOUT_MS : CONNECTION_TIMEOUT_MS;
    if (clock.getTimeMs() - lastActivityMs >= timeoutMs && !native.appState.isForeground()) {
      recordActivity();
      // `connect` alone does nothing while Socket.IO waits for its own timer.
      socket.disconnect().connect();
    }
  }

  socket.io.on('open', recordActivity).on('ping', recordActivity);
  lifecycle.onSyncStart(() => recording.store.subscribe(reconnectAfterTimeout));
}
