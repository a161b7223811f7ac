export interface HttpResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: any;
}

/** A client that returns every response, whatever its status. A body is sent as JSON unless it is FormData. */
export function createHttpClient(baseUrl: string, token?: string) {
  async function sendRequest(path: string, init: RequestInit): Promise<HttpResponse> {
    const headers = new Headers(init.headers);
    if (token) {
      headers.set('authorization', `Bearer ${token}`);
    }
    const response = await fetch(baseUrl + path, { ...init, headers });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  function createMethod(method: string) {
    return (path: string, body?: unknown) =>
      body === undefined || body instanceof FormData
        ? sendRequest(path, { method, body })
        : sendRequest(path, {
            method,
            body: JSON.stringify(body),
            headers: { 'content-type': 'application/json' },
          });
  }

  return {
    sendRequest,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

/** Returns the body of a successful response and throws for any other. */
export async function requireSuccess(request: Promise<HttpResponse>) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`Request failed with status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export type HttpClient = ReturnType<typeof createHttpClient>;
