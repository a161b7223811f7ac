import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

export interface ChatService {}

export async function loadChatService(
  context: AccountContext,
  services: { profile: object; notifications: object },
): Promise<ChatService> {
  return {};
}
