import type { StoreApi } from 'zustand';

import type { NamedUser } from '@bunchline/core/chat/mentions.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { MediaDraft } from '#mobile/lib/services/media/mediaFiles.ts';
import type { MediaService } from '#mobile/lib/services/media/mediaService.ts';
import { createPersistedStore } from '#mobile/lib/stores/persistedStore.ts';

import type { ChatReplica } from './replica.ts';

export interface TextDraft {
  text: string;
  /** The users picked from the @ list. */
  pickedUsers: NamedUser[];
}

/** What the user has put into a chat's composer and not sent. */
export interface ChatDraft extends TextDraft {
  photos: MediaDraft[];
}

type DraftsByChatId = Partial<Record<string, ChatDraft>>;

export interface Drafts {
  drafts: StoreApi<DraftsByChatId>;
  updateDraft: (chatId: string, getUpdate: (draft: ChatDraft) => Partial<ChatDraft>) => void;
}

export const EMPTY_DRAFT: ChatDraft = { text: '', pickedUsers: [], photos: [] };

export function hasContent({ text, photos }: ChatDraft = EMPTY_DRAFT): boolean {
  return text.trim() !== '' || photos.length > 0;
}

export async function loadDrafts(
  { accountStorage, reportError }: AccountContext,
  replica: ChatReplica,
  media: MediaService,
): Promise<Drafts> {
  const drafts = createPersistedStore<DraftsByChatId>(accountStorage, 'chatDrafts', {});
  await drafts.hydration;

  replica.addListener({
    onChatRemoved(chatId) {
      const { photos } = drafts.getState()[chatId] ?? EMPTY_DRAFT;
      drafts.setState({ [chatId]: undefined });
      Promise.all(photos.map(media.discardDraft)).catch(reportError);
    },
  });

  return {
    drafts,
    updateDraft: (chatId, getUpdate) =>
      drafts.setState(({ [chatId]: draft = EMPTY_DRAFT }) => ({
        [chatId]: { ...draft, ...getUpdate(draft) },
      })),
  };
}
