import type { Fix } from '@bunchline/core/recorder/fix.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';
import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';
import type { SensorService } from '#mobile/lib/services/sensors/sensorService.ts';

import { type ActiveRide, addFixes, resumeAfterRestart } from './activeRide.ts';
import type { ActiveRideStore } from './activeRideStore.ts';
import { createBackgroundExecution } from './backgroundExecution.ts';
import type { LocationAccessStore } from './locationAccess.ts';
import { cancelRideNotification } from './rideNotifications.ts';

/**
 * Feeds the active ride. Android stops JavaScript timers while the screen is off, so every fix and
 * sensor packet advances the ride and checks its deadlines. The timer only covers silence.
 */
interface RideInputs {
  /** Call it after changing the ride: publishes and stores it, and starts or stops the inputs. */
  commitChange: () => Promise<void>;
  handleFixes: (fixes: Fix[]) => Promise<void>;
}

export function createRideInputs(
  context: Pick<DeviceContext, 'clock' | 'native' | 'reportError'>,
  activeRide: ActiveRideStore,
  sensors: SensorService,
  locationAccess: LocationAccessStore,
): RideInputs {
  const { clock, native } = context;
  const background = createBackgroundExecution(context, sensors, locationAccess);
  let subscriptions: Unsubscribe[] | null = null;

  function advanceRide(ride: ActiveRide): void {
    const timeMs = clock.getTimeMs();
    ride.recorder.advanceTo(timeMs);
    sensors.checkDeadlines(timeMs);
    if (ride.recorder.isFull()) {
      ride.phase = 'stopped';
      void commitChange();
    }
    activeRide.publishState();
  }

  function handleEvent(ride: ActiveRide): void {
    advanceRide(ride);
    if (activeRide.isFlushDue()) {
      void activeRide.flushRide();
    }
  }

  /** Fires as each second of the ride ends, so that the displayed time never skips one. */
  function startTimer(ride: ActiveRide): Unsubscribe {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      const elapsedMs = clock.getTimeMs() - ride.recorder.getTimeline().startedAtMs;
      timeout = setTimeout(handleTick, 1000 - (elapsedMs % 1000));
    }
    function handleTick(): void {
      scheduleTick();
      handleEvent(ride);
    }
    scheduleTick();
    return () => clearTimeout(timeout);
  }

  function subscribeToInputs(ride: ActiveRide): Unsubscribe[] {
    // The system may suspend the process as it leaves the foreground, and permissions may have
    // changed when it returns.
    function handleSystemChange(): void {
      advanceRide(ride);
      void commitChange();
    }
    return [
      sensors.acquireConnections(),
      sensors.subscribeToReadings((event) => {
        ride.recorder.addReadings(event);
        handleEvent(ride);
      }),
      native.appState.subscribe(handleSystemChange),
      locationAccess.subscribe(handleSystemChange),
      startTimer(ride),
    ];
  }

  async function startInputs(ride: ActiveRide): Promise<void> {
    subscriptions ??= subscribeToInputs(ride);
    if (!native.appState.isForeground()) {
      return;
    }
    const canRunInBackground = await background.startExecution(ride.details.isIndoor);
    activeRide.store.setState({ isBackgroundBlocked: !canRunInBackground });
    if (ride.isInterruptionNotified) {
      ride.isInterruptionNotified = false;
      await cancelRideNotification(context);
    }
  }

  function stopInputs(): Promise<void> {
    subscriptions?.forEach((unsubscribe) => unsubscribe());
    subscriptions = null;
    return background.stopExecution();
  }

  async function commitChange(): Promise<void> {
    const ride = activeRide.getRide();
    const inputsUpdate = ride?.phase === 'running' ? startInputs(ride) : stopInputs();
    activeRide.publishState();
    await Promise.all([inputsUpdate, activeRide.flushRide()]);
  }

  /** Always awaits a write, because Android may end the process once the task has finished. */
  function handleFixes(fixes: Fix[]): Promise<void> {
    const ride = activeRide.getRide();
    if (!ride) {
      return stopInputs();
    }
    addFixes(ride, fixes, clock.getTimeMs());
    if (ride.phase === 'interrupted' && !native.appState.isForeground()) {
      resumeAfterRestart(ride, fixes, clock.getTimeMs());
    }
    if (ride.phase === 'running') {
      subscriptions ??= subscribeToInputs(ride);
      advanceRide(ride);
      return activeRide.flushRide();
    }
    // Late fixes still complete the seconds before the stop or the interruption.
    ride.recorder.advanceTo(ride.recorder.getTimeline().timeMs);
    return commitChange();
  }

  return { commitChange, handleFixes };
}
