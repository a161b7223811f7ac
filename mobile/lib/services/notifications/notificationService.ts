import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

export interface NotificationService {}

export async function loadNotificationService(
  context: AccountContext,
): Promise<NotificationService> {
  return {};
}
