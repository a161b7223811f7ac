import { describe, expect, test } from 'vitest';

import { prepareCall, type Call, type Reply } from '#test/operations/calls.ts';
import { OPERATION_ENVIRONMENT, OPERATIONS } from '#test/operations/index.ts';
import {
  BODY_CORRUPTIONS,
  getField,
  listFieldPaths,
  listReplacements,
  MULTIPART_CORRUPTIONS,
  replaceField,
  sampleReplacements,
  URL_CORRUPTIONS,
} from '#test/operations/mutations.ts';
import {
  findPermittedCaller,
  isSocketEvent,
  type Operation,
  type OperationRequest,
} from '#test/operations/operation.ts';
import { createScenario } from '#test/operations/scenario.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

// The server runs in this process, where Vitest fails the run for any error that would end it.
const server = await startServerForFile({
  environment: { ...OPERATION_ENVIRONMENT, LOG_LEVEL: 'error' },
});

const RANDOM_REPLACEMENT_COUNT = 8;
const ID_KEY_PATTERN = /^(id|mentions|\w+Ids?)$/;

interface Attempt {
  description: string;
  send: (call: Call) => Promise<Reply>;
}

async function prepareValidCall(operation: Operation) {
  return prepareCall(operation, await createScenario(server), findPermittedCaller(operation));
}

/** Returns the attempts that got a 5xx, then the errors that the server or its jobs logged. */
async function listServerErrors(operation: Operation, attempts: Attempt[]) {
  const failedAttempts = [];
  let call;
  for (const { description, send } of attempts) {
    call ??= await prepareValidCall(operation);
    let { status } = await send(call);
    if (status === 429) {
      await server.database.deleteFrom('rateLimits').execute();
      call = await prepareValidCall(operation);
      ({ status } = await send(call));
    }
    if (status >= 500) {
      failedAttempts.push(description);
    }
    // An accepted write has used up its id or resource, so a repeat would stop before the SQL.
    if (status < 400 && operation.method !== 'GET') {
      call = undefined;
    }
  }
  await waitForJobs(server);
  return [...failedAttempts, ...server.logLines.splice(0)];
}

/** A request of another team. It is sent where that makes a client's id belong to that team. */
async function createOtherTeamRequest(operation: Operation) {
  const { request, send } = await prepareValidCall(operation);
  if (operation.method === 'PUT' || isSocketEvent(operation)) {
    await send(request);
  }
  return request;
}

/** Each field gets unusual values, and the value that it has in another team's `request`. */
function listFieldAttempts(request: OperationRequest): Attempt[] {
  const paths = listFieldPaths(request);
  const replacements = paths.flatMap((path) => {
    const otherTeamValue = getField(request, path);
    return [otherTeamValue, ...listReplacements(otherTeamValue)].map((value) => ({ path, value }));
  });
  if (paths.length > 0) {
    replacements.push(...sampleReplacements(paths, RANDOM_REPLACEMENT_COUNT));
  }
  return replacements.map(({ path, value }) => ({
    description: `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}`,
    send: (call) => call.send(replaceField(call.request, path, value)),
  }));
}

function listEncodingAttempts(operation: Operation, { file }: OperationRequest): Attempt[] {
  if (isSocketEvent(operation)) {
    return [];
  }
  const corruptions = {
    ...URL_CORRUPTIONS,
    ...(operation.method !== 'GET' && BODY_CORRUPTIONS),
    ...(file && MULTIPART_CORRUPTIONS),
  };
  return Object.entries(corruptions).map(([description, corrupt]) => ({
    description,
    send(call) {
      const encodedRequest = call.encode(call.request);
      return call.sendEncoded({ ...encodedRequest, ...corrupt(encodedRequest) });
    },
  }));
}

// Only a variant "with" something has fields of its own.
const operations = OPERATIONS.filter(
  ({ name, isVariant }) => !isVariant || name.includes(' with '),
);

describe.each(operations.map((operation) => [operation.name, operation]))(
  '%s',
  (_name, operation) => {
    test('has no server error for malformed input', async () => {
      const request = await createOtherTeamRequest(operation);
      const attempts = [...listFieldAttempts(request), ...listEncodingAttempts(operation, request)];

      expect(await listServerErrors(operation, attempts)).toEqual([]);
    });

    test('accepts its ids in upper case', async () => {
      const call = await prepareValidCall(operation);
      let { request } = call;
      for (const path of listFieldPaths(request)) {
        const value = getField(request, path);
        if (typeof value === 'string' && path.some((key) => ID_KEY_PATTERN.test(key))) {
          request = replaceField(request, path, value.toUpperCase());
        }
      }

      expect((await call.send(request)).status).toBeLessThan(400);
    });
  },
);

test.each(operations.filter(isSocketEvent))(
  '$name still works after events with missing or wrong arguments',
  async (operation) => {
    const { socket, request, send } = await prepareValidCall(operation);

    socket.emit(operation.target);
    socket.emit(operation.target, () => {});
    socket.emit(operation.target, request.body);
    socket.emit(operation.target, request.body, 'not a callback');
    socket.emit(operation.target, Buffer.alloc(8));
    // The server answers invalid events at once, so this round trip outlasts their `message:ack`.
    await socket.emitWithAck('typing', {});

    expect((await send(request)).status).toBe(200);
    expect(server.logLines.splice(0)).toEqual([]);
  },
);
