import { selectMissedNotifications } from '@bunchline/mobile/lib/services/notifications/selectMissedNotifications.ts';
import { buildNotification } from '#test/builders/notifications.ts';

/** Takes the notifications from oldest to newest and returns the indexes of the selected ones. */
function selectIndexes(...overrides) {
  const notifications = overrides.map((override, sequenceNumber) => ({
    ...buildNotification(override),
    sequenceNumber,
  }));
  return selectMissedNotifications(notifications).map(({ sequenceNumber }) => sequenceNumber);
}

test('a chat shows only its newest message', () => {
  expect(selectIndexes({ chatId: 'a' }, { chatId: 'b' }, { chatId: 'a' })).toEqual([1, 2]);
});

test('a mention outranks a newer message of the same chat', () => {
  expect(selectIndexes({ chatId: 'a', kind: 'mention' }, { chatId: 'a' })).toEqual([0]);
});

test('of many chats, the newest three are shown', () => {
  expect(selectIndexes({}, {}, {}, {}, {})).toEqual([2, 3, 4]);
});

test('newer messages do not displace a plan', () => {
  expect(selectIndexes({ kind: 'plan', path: 'plan' }, {}, {}, {})).toEqual([2, 3, 0]);
});
