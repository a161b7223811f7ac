import { stringify } from 'lossless-json';

/** A bigint is written as a JSON number, with every digit. */
export function createJsonReply(body: unknown, status = 200): Response {
  return new Response(stringify(body), { status, headers: { 'content-type': 'application/json' } });
}

const FAULT_MESSAGES = {
  400: 'Bad Request',
  401: 'Authorization Error',
  403: 'Forbidden',
  404: 'Record Not Found',
  429: 'Rate Limit Exceeded',
};

/** Strava's general error reply. */
export function createFault(
  status: keyof typeof FAULT_MESSAGES,
  resource: string,
  field: string,
  code = 'invalid',
): Response {
  const errors = [{ resource, field, code }];
  return createJsonReply({ message: FAULT_MESSAGES[status], errors }, status);
}
