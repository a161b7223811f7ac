import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';
import type { SessionService } from '#mobile/lib/services/session.ts';

/** Routes background fixes to the recording. It needs no screens, network or valid session. */
export function defineLocationTask(
  { native }: Pick<DeviceContext, 'native'>,
  session: SessionService,
): void {
  native.location.defineTask(async (fixes) => {
    const account = await session.getAccount();
    // In a process without screens, nothing else reads the token that sharing needs.
    if (account?.groupRide.needsSession() && session.store.getState().status === 'restoring') {
      await session.restoreSession();
    }
    await (account ? account.recording.handleFixes(fixes) : native.location.stopUpdates());
  });
}
