export function createFakeCrashReporter() {
  const errors: unknown[] = [];
  return {
    errors,
    reportError(error: unknown) {
      errors.push(error);
    },
  };
}
