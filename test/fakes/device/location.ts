import type { Fix } from '@bunchline/core/recorder/fix.ts';
import type { LocationAccess, LocationAdapter } from '@bunchline/mobile/lib/native/location.ts';

export class FakeLocation implements LocationAdapter {
  access: LocationAccess = 'always';
  /** What the user grants in the system's prompts. */
  promptResult: 'denied' | 'approximate' | 'whileInUse' | 'always' = 'always';
  /** As on a phone, the registration outlives the process. */
  isUpdating = false;

  private task?: (fixes: Fix[]) => Promise<void>;
  private readonly watchers = new Set<(fix: Fix) => void>();

  getAccess = async () => this.access;

  requestForegroundAccess = async () => {
    if (this.access === 'undetermined') {
      this.access = this.promptResult === 'always' ? 'whileInUse' : this.promptResult;
    }
  };

  requestBackgroundAccess = async () => {
    if (this.access === 'whileInUse' && this.promptResult === 'always') {
      this.access = 'always';
    }
  };

  watchFixes = async (listener: (fix: Fix) => void) => {
    this.requirePermission();
    this.watchers.add(listener);
    return () => void this.watchers.delete(listener);
  };

  defineTask = (task: (fixes: Fix[]) => Promise<void>) => {
    this.task = task;
  };

  startUpdates = async () => {
    this.requirePermission();
    this.isUpdating = true;
  };

  stopUpdates = async () => {
    this.isUpdating = false;
  };

  /** Delivers one batch, and resolves when the task has finished. */
  async deliverFixes(fixes: Fix[]) {
    fixes.forEach((fix) => this.watchers.forEach((listener) => listener(fix)));
    // expo-task-manager unregisters a task that is not defined when its event arrives.
    this.isUpdating &&= this.task !== undefined;
    if (this.isUpdating) {
      await this.task?.(fixes);
    }
  }

  endProcess() {
    this.task = undefined;
    this.watchers.clear();
  }

  private requirePermission() {
    if (['servicesOff', 'undetermined', 'denied'].includes(this.access)) {
      throw new Error(`Location access is ${this.access}`);
    }
  }
}
