import { Socket as ServerSocket } from 'socket.io';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { prepareCall } from '#test/operations/calls.ts';
import { listMissingEndpoints, OPERATION_ENVIRONMENT, OPERATIONS } from '#test/operations/index.ts';
import { isSocketEvent } from '#test/operations/operation.ts';
import { createScenario } from '#test/operations/scenario.ts';
import { connectSocket } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const RESERVED_EVENT_NAMES = ['error', 'disconnect', 'disconnecting'];

const server = await startServerForFile({ environment: OPERATION_ENVIRONMENT });

test('the table has every endpoint', async () => {
  expect(await listMissingEndpoints(server.url)).toEqual([]);
});

test('the table has every socket event that the server listens to', async () => {
  const addListener = vi.spyOn(ServerSocket.prototype, 'on');
  onTestFinished(() => addListener.mockRestore());

  await connectSocket(server.url, (await createScenario(server)).rider.token);

  const eventNames = addListener.mock.calls
    .map(([eventName]) => eventName)
    .filter((eventName) => !RESERVED_EVENT_NAMES.includes(eventName));
  const listedNames = OPERATIONS.filter(isSocketEvent).map(({ target }) => target);
  expect(new Set(listedNames)).toEqual(new Set(eventNames));
});

describe.each(OPERATIONS.map((operation) => [operation.name, operation]))(
  '%s',
  (_name, operation) => {
    const statuses = {};
    const bodies = {};
    let scenario;

    beforeAll(async () => {
      scenario = await createScenario(server);
      for (const callerName of Object.keys(operation.expected)) {
        const call = await prepareCall(operation, scenario, callerName);
        const { status, body } = await call.send(call.request);
        statuses[callerName] = status;
        bodies[callerName] = body;
      }
    });

    test('gives each caller the expected status', () => {
      expect(statuses).toEqual(operation.expected);
    });

    test('names neither the team nor its members to a caller outside it', () => {
      const { teamId, admin, coach, owner, rider } = scenario;
      const privateIds = [teamId, admin.id, coach.id, owner.id, rider.id];

      const text = JSON.stringify([bodies.anonymous, bodies.nonMember, bodies.removedMember]);
      expect(privateIds.filter((id) => text.includes(id))).toEqual([]);
    });
  },
);
