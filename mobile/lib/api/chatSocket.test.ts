import { EventEmitter } from 'node:events';

import { emitMessage } from './chatSocket.ts';

const request = { clientId: 'first' };

let socket;
beforeEach(() => {
  jest.useFakeTimers();
  socket = Object.assign(new EventEmitter(), { connected: true });
});
afterEach(() => jest.useRealTimers());

test("a send ignores another message's acknowledgement", async () => {
  const send = emitMessage(socket, request);
  socket.emit('message:ack', { clientId: 'second', message: { body: 'Other' } });
  socket.emit('message:ack', { clientId: 'first', message: { body: 'Own' } });

  await expect(send).resolves.toEqual({ body: 'Own' });
});

test('a send without an acknowledgement times out', async () => {
  const send = emitMessage(socket, request);
  jest.runAllTimers();

  await expect(send).rejects.toMatchObject({ code: 'timeout' });
});

test('a disconnection ends a send as a network error', async () => {
  const send = emitMessage(socket, request);
  socket.emit('disconnect');

  await expect(send).rejects.toMatchObject({ code: 'network_error' });
});

test("a rate-limited send carries the server's delay", async () => {
  const error = { code: 'rate_limited', message: 'Too many messages', retryAfterMs: 4000 };
  const send = emitMessage(socket, request);
  socket.emit('message:ack', { ...request, error });

  await expect(send).rejects.toMatchObject(error);
});
