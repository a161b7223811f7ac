import type { User } from '@bunchline/core/contract/users.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { ProfileService } from '#mobile/lib/services/profile.ts';

const STORAGE_KEY = 'hasRequestedNotificationPermission';

/** Asks once per phone, when the user has a team and a profile and can be sent messages. */
export async function registerPermissionPrompt(
  { deviceStorage, lifecycle, native, reportError }: AccountContext,
  profile: ProfileService,
): Promise<void> {
  let hasRequested = (await deviceStorage.getItem(STORAGE_KEY)) !== null;

  function handleUser({ membership, displayName }: User): void {
    if (!hasRequested && membership && displayName) {
      hasRequested = true;
      native.notifications
        .requestPermission()
        .then(() => deviceStorage.setItem(STORAGE_KEY, 'true'))
        .catch(reportError);
    }
  }

  lifecycle.onSyncStart(() => {
    handleUser(profile.user.getState());
    return profile.user.subscribe(handleUser);
  });
}
