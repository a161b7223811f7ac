import Bugsnag from '@bugsnag/expo';

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

const disabledReporter: CrashReporter = { reportError: () => {} };

/** Never throws: without `apiKey`, or if Bugsnag cannot start, reports are dropped. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return disabledReporter;
  }
  try {
    // Request and log breadcrumbs are left out because they can hold riders' data.
    Bugsnag.start({ apiKey, logger: null, enabledBreadcrumbTypes: ['error', 'state'] });
  } catch {
    // Bugsnag reads the keychain as it starts, which throws on a locked iPhone.
    return disabledReporter;
  }
  return {
    reportError: (error) => Bugsnag.notify(error instanceof Error ? error : String(error)),
  };
}
