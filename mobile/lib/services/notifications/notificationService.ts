import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { ProfileService } from '#mobile/lib/services/profile.ts';

export interface NotificationService {}

export async function loadNotificationService(
  context: AccountContext,
  services?: { profile: ProfileService },
): Promise<NotificationService> {
  return {};
}
