import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';

type Listener = () => void | Promise<void>;

async function callInOrder(listeners: Listener[]): Promise<void> {
  for (const listener of listeners) {
    await listener();
  }
}

/** The events of an open account that its services react to. */
export class AccountLifecycle {
  private readonly syncListeners: (() => Unsubscribe)[] = [];
  private readonly teamLeftListeners: Listener[] = [];
  private readonly closeListeners: Listener[] = [];

  /**
   * Network activity starts here: the screens are mounted with a valid session. `listener` returns
   * the function that stops it. A background task opens the account without this event.
   */
  onSyncStart(listener: () => Unsubscribe): void {
    this.syncListeners.push(listener);
  }

  /** The user left the team or was removed: `listener` erases the team's data. */
  onTeamLeft(listener: Listener): void {
    this.teamLeftListeners.push(listener);
  }

  /** The user signed out or another signed in. An expired session does not close the account. */
  onClose(listener: Listener): void {
    this.closeListeners.push(listener);
  }

  emitSyncStart(): Unsubscribe {
    const stopFunctions = this.syncListeners.map((listener) => listener());
    return () => stopFunctions.forEach((stop) => stop());
  }

  emitTeamLeft(): Promise<void> {
    return callInOrder(this.teamLeftListeners);
  }

  emitClose(): Promise<void> {
    return callInOrder(this.closeListeners);
  }
}
