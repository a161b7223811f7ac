import { endShare } from '#mobile/lib/api/livePositions.ts';
import { ignoreErrorCodes } from '#mobile/lib/errors.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

/** Unlike a position, the end of a share is retried until the server has it. */
interface ShareEnds {
  /** Also makes the first attempt, and rejects if that fails. */
  enqueueEnd: (shareId: string) => Promise<void>;
  /** For a locked phone: the outbox sends only with screens mounted, and retries on timers. */
  sendQueuedEnds: () => Promise<void>;
}

export function createShareEnds({
  api,
  outbox,
  reportError,
}: Pick<AccountContext, 'api' | 'outbox' | 'reportError'>): ShareEnds {
  async function sendEnd(shareId: string): Promise<void> {
    // A rider who has left the team has no position on the server.
    await endShare(api, shareId).catch(ignoreErrorCodes('not_found'));
  }

  const queue = outbox.registerOperation<string>({ name: 'endShare', send: sendEnd });

  async function sendQueuedEnds(): Promise<void> {
    for (const { id, payload: shareId } of queue.listEntries()) {
      await sendEnd(shareId);
      await outbox.completeEntry(id);
    }
  }

  return {
    sendQueuedEnds,
    async enqueueEnd(shareId) {
      const entry = { id: shareId, queueKey: `share:${shareId}`, payload: shareId };
      // Full storage must not keep the position on the server.
      await queue.enqueue(entry).catch(reportError);
      await sendEnd(shareId);
      await outbox.completeEntry(entry.id);
    },
  };
}
