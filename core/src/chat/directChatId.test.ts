import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { getDirectChatId } from './directChatId.ts';

const distinctIds = fc.uniqueArray(fc.uuid({ version: 4 }), { minLength: 3, maxLength: 3 });

test('both people derive the same id', () => {
  fc.assert(
    fc.property(distinctIds, ([teamId, userId, peerId]) => {
      expect(getDirectChatId(teamId, userId, peerId)).toBe(getDirectChatId(teamId, peerId, userId));
    }),
  );
});

test('the id is a version 8 UUID, which no group can have', () => {
  fc.assert(
    fc.property(distinctIds, ([teamId, userId, peerId]) => {
      const chatId = getDirectChatId(teamId, userId, peerId);

      expect(z.uuid({ version: 'v8' }).safeParse(chatId).success).toBe(true);
    }),
  );
});
