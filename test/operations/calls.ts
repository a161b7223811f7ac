import { createHttpClient, type HttpResponse } from '#test/support/httpClient.ts';
import { connectSocket, waitForEvent } from '#test/support/socketClient.ts';

import { isSocketEvent, type Operation, type OperationRequest } from './operation.ts';
import { removeMember, type Scenario } from './scenario.ts';
import type { CallerName } from './statuses.ts';

export const MULTIPART_BOUNDARY = 'operation-boundary';

/** Lets one table hold endpoints and socket events. Any other code is a 400. */
const STATUS_BY_SOCKET_ERROR_CODE = {
  invalid_session: 401,
  forbidden: 403,
  not_found: 404,
  rate_limited: 429,
  internal_error: 500,
};

export type Reply = Pick<HttpResponse, 'status' | 'body'>;

function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

function encodeBody({ body, file }: OperationRequest) {
  if (file) {
    const header = `Content-Disposition: form-data; name="file"; filename="${file.name}"`;
    const parts = [
      `--${MULTIPART_BOUNDARY}\r\n${header}\r\n\r\n`,
      file.bytes,
      `\r\n--${MULTIPART_BOUNDARY}--\r\n`,
    ];
    return {
      headers: { 'content-type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}` },
      body: Buffer.concat(parts.map((part) => Buffer.from(part))),
    };
  }
  return body === undefined
    ? { headers: {}, body: undefined }
    : { headers: { 'content-type': 'application/json' }, body: Buffer.from(JSON.stringify(body)) };
}

function encodeRequest({ target }: Operation, request: OperationRequest) {
  const path = target.replaceAll(/:(\w+)/g, (_match, name) => encodeUrlValue(request.params[name]));
  const query = Object.entries(request.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeUrlValue(value)}`)
    .join('&');
  return { path, query, ...encodeBody(request) };
}

export type EncodedRequest = ReturnType<typeof encodeRequest>;

function createHttpSender(operation: Operation, url: string, token: string | undefined) {
  const { method } = operation;
  const sendEncoded = ({ path, query, ...init }: EncodedRequest): Promise<Reply> =>
    createHttpClient(url, token).sendRequest(`${path}?${query}`, {
      ...init,
      method,
      redirect: 'manual',
    });
  const encode = (request: OperationRequest) => encodeRequest(operation, request);
  return { encode, sendEncoded, send: (request: OperationRequest) => sendEncoded(encode(request)) };
}

function convertAck(ack): Reply {
  const status = ack.error ? (STATUS_BY_SOCKET_ERROR_CODE[ack.error.code] ?? 400) : 200;
  return { status, body: ack };
}

async function createSocketSender({ target }: Operation, url: string, token: string | undefined) {
  let socket;
  try {
    socket = await connectSocket(url, token);
  } catch (error) {
    return { send: async () => convertAck({ error: { code: error.message } }) };
  }
  async function send({ body }: OperationRequest) {
    // Only this event is acknowledged by another event instead of a callback.
    if (target === 'message:send') {
      socket.emit(target, body);
      return convertAck(await waitForEvent(socket, 'message:ack'));
    }
    return convertAck(await socket.emitWithAck(target, body));
  }
  return { socket, send };
}

/** Returns a valid request on new resources, and the means to send it as that caller. */
export async function prepareCall(
  operation: Operation,
  scenario: Scenario,
  callerName: CallerName,
) {
  const { server, owner } = scenario;
  const caller = callerName === 'anonymous' ? owner : scenario[callerName];
  const author = callerName === 'nonMember' ? owner : caller;
  const request: OperationRequest =
    (await operation.prepare?.({ ...scenario, caller, author })) ?? {};

  const token = callerName === 'anonymous' ? undefined : caller.token;
  const createSender = isSocketEvent(operation) ? createSocketSender : createHttpSender;
  const sender = await createSender(operation, server.url, token);

  // Last, so that the member has the resources and an open socket at the time of removal.
  if (callerName === 'removedMember') {
    await removeMember(scenario);
  }
  return { request, ...sender };
}

export type Call = Awaited<ReturnType<typeof prepareCall>>;
