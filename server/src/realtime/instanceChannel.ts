import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

import type { Server } from 'socket.io';

const BATCH_EVENT_NAME = 'batch';
/** After a pause an item is sent at once. Under load, the items of one interval share their queries. */
const BATCH_INTERVAL_MS = 100;

interface InstanceChannel<Item> {
  /** Handles `item` on this instance now, and on the other instances in the same order. */
  publish: (item: Item) => void;
  /** Resolves once the other instances have handled every item, or the adapter's timeout expires. */
  flush: () => Promise<void>;
}

/** Carries JSON values to every server instance. One that cannot reach PostgreSQL misses them. */
export function createInstanceChannel<Item>(
  socketServer: Server,
  handleItem: (item: Item) => void,
): InstanceChannel<Item> {
  const unsentItems: Item[] = [];
  let batchTimer: NodeJS.Timeout | undefined;

  // The adapter passes binary data through its attachment table whatever its size. As text, a small
  // batch would go by NOTIFY alone and overtake a large one. The adapter and pg each copy a batch,
  // so compressing it bounds the memory of a burst.
  function takeBatch(): Buffer {
    return deflateRawSync(JSON.stringify(unsentItems.splice(0)), { level: constants.Z_BEST_SPEED });
  }

  function sendBatch(): void {
    batchTimer = undefined;
    if (unsentItems.length > 0) {
      socketServer.serverSideEmit(BATCH_EVENT_NAME, takeBatch());
      batchTimer = setTimeout(sendBatch, BATCH_INTERVAL_MS);
    }
  }

  socketServer.on(BATCH_EVENT_NAME, (batch: Buffer, acknowledge?: () => void) => {
    (JSON.parse(inflateRawSync(batch).toString()) as Item[]).forEach(handleItem);
    acknowledge?.();
  });

  return {
    publish(item) {
      handleItem(item);
      unsentItems.push(item);
      if (!batchTimer) {
        sendBatch();
      }
    },
    async flush() {
      await Promise.allSettled([socketServer.serverSideEmitWithAck(BATCH_EVENT_NAME, takeBatch())]);
    },
  };
}
