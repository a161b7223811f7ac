import { buildThreadRows } from '@bunchline/mobile/lib/services/chat/threadRows.ts';
import { buildMessage } from '#test/builders/messages.ts';

const NO_UNREAD = { firstUnreadSequenceNumber: null, unreadCount: 0 };
const first = buildMessage({ createdAt: '2027-03-10T23:50:00Z' });

function buildSecondRow(overrides, unread = NO_UNREAD) {
  const { senderId, createdAt } = first;
  const second = buildMessage({ senderId, createdAt, sequenceNumber: 2, ...overrides });
  return buildThreadRows([first, second], [], unread)[1];
}

test("a sender's consecutive messages form one group", () => {
  expect(buildSecondRow({ createdAt: '2027-03-10T23:54:00Z' }).startsGroup).toBe(false);
});

test('a pause of five minutes starts a group', () => {
  expect(buildSecondRow({ createdAt: '2027-03-10T23:55:00Z' }).startsGroup).toBe(true);
});

test('another sender starts a group', () => {
  expect(buildSecondRow({ senderId: 'another' }).startsGroup).toBe(true);
});

test('the first message after midnight starts a day', () => {
  expect(buildSecondRow({ createdAt: '2027-03-11T00:00:00Z' }).startsDay).toBe(true);
});

test('the first unread message has the unread divider', () => {
  expect(buildSecondRow({}, { firstUnreadSequenceNumber: 2, unreadCount: 3 }).unreadCount).toBe(3);
});

test('a message that is stored and still queued has one row', () => {
  const queuedCopy = { ...first, id: first.clientId, unsent: { errorCode: null } };

  expect(buildThreadRows([first], [queuedCopy], NO_UNREAD)).toMatchObject([{ message: first }]);
});
