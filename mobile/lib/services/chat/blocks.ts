import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { fetchBlockedIds, sendBlockChange, type BlockChange } from '#mobile/lib/api/moderation.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import { listPendingPayloads } from '#mobile/lib/services/outbox/entryStatus.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

export interface Blocks {
  /** The users whom this user has blocked, with the pending changes applied. */
  blockedIds: StoreApi<string[]>;
  blockQueue: OperationQueue<BlockChange>;
  changeBlock: (change: BlockChange) => Promise<void>;
}

export function createBlocks({ api, queryClient, outbox, lifecycle }: AccountContext): Blocks {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['moderation', 'blocks'] as const,
    queryFn: () => fetchBlockedIds(api),
  });
  const blockQueue = outbox.registerOperation<BlockChange>({
    name: 'changeBlock',
    isTeamScoped: true,
    async send(change) {
      await sendBlockChange(api, change);
      await observer.refetch({ throwOnError: true });
    },
  });

  function applyPendingChanges(): string[] {
    return listPendingPayloads(blockQueue.listEntries()).reduce((ids, { userId, isBlocked }) => {
      const otherIds = ids.filter((id) => id !== userId);
      return isBlocked ? [...otherIds, userId] : otherIds;
    }, observer.getCurrentResult().data ?? []);
  }

  const blockedIds = createStore(applyPendingChanges);

  function publishBlockedIds(): void {
    const ids = applyPendingChanges();
    if (!shallow(ids, blockedIds.getState())) {
      blockedIds.setState(ids, true);
    }
  }

  outbox.store.subscribe(publishBlockedIds);
  lifecycle.onSyncStart(() => observer.subscribe(publishBlockedIds));

  return {
    blockedIds,
    blockQueue,
    changeBlock: (payload) => blockQueue.enqueue({ id: randomUUID(), queueKey: 'blocks', payload }),
  };
}
