import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { errorResponseSchema } from '@bunchline/core/contract/common.ts';
import { INVALID_SESSION_CODE } from '@bunchline/core/contract/socket.ts';
import { AppError, NETWORK_ERROR_CODE } from '#mobile/lib/errors.ts';

const REQUEST_TIMEOUT_MS = 20_000;

export interface Credentials {
  getToken: () => string | null;
  handleRejectedToken: (token: string) => void;
}

type HttpResponse = Pick<AxiosResponse<unknown>, 'status' | 'data'>;

/** Performs one HTTP exchange. It resolves for every status and rejects when there is no reply. */
type Transport = (url: string, headers: Record<string, string>) => Promise<HttpResponse>;

/** Every method rejects with an AppError when the request fails. */
export interface ApiClient {
  /** Returns the body of the reply, validated against `schema`. The default method is GET. */
  requestJson: <Body>(
    path: string,
    schema: z.ZodType<Body>,
    config?: AxiosRequestConfig,
  ) => Promise<Body>;
  /** For a request whose reply has no body of interest. */
  sendRequest: (path: string, config: AxiosRequestConfig) => Promise<void>;
  /** Authenticates an exchange that another library performs, such as a file upload. */
  sendWithTransport: (path: string, transport: Transport) => Promise<unknown>;
}

function createResponseError({ status, data }: HttpResponse): AppError {
  const body = errorResponseSchema.safeParse(data).data;
  if (body) {
    return new AppError(body.code, body.message, { status, retryAfterMs: body.retryAfterMs });
  }
  // The reply came from a proxy or a captive portal.
  const code = status === 413 ? 'payload_too_large' : 'unexpected_response';
  return new AppError(code, `Status ${status} without an error body`, { status });
}

/** A body that does not match `schema`, such as a captive portal's page, is a transient error. */
export function parseReply<Body>(path: string, schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new AppError(
      'unexpected_response',
      `Invalid reply from ${path}: ${result.error.message}`,
    );
  }
  return result.data;
}

export function createApiClient(apiUrl: string, credentials?: Credentials): ApiClient {
  async function sendWithTransport(path: string, transport: Transport): Promise<unknown> {
    const token = credentials?.getToken();
    const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await transport(apiUrl + path, headers).catch((error: unknown) => {
      throw error instanceof AppError ? error : new AppError(NETWORK_ERROR_CODE, String(error));
    });
    if (response.status < 300) {
      return response.data;
    }

    const error = createResponseError(response);
    if (token && error.code === INVALID_SESSION_CODE) {
      credentials?.handleRejectedToken(token);
    }
    throw error;
  }

  function sendWithAxios(path: string, config?: AxiosRequestConfig): Promise<unknown> {
    return sendWithTransport(path, (url, headers) =>
      axios
        .create({ headers, timeout: REQUEST_TIMEOUT_MS, validateStatus: null })
        .request({ ...config, url }),
    );
  }

  return {
    sendWithTransport,
    async sendRequest(path, config) {
      await sendWithAxios(path, config);
    },
    async requestJson(path, schema, config) {
      return parseReply(path, schema, await sendWithAxios(path, config));
    },
  };
}
