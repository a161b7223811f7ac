import { AuthRequest } from 'expo-auth-session';

interface AuthSessionRequest {
  authorizationUrl: string;
  clientId: string;
  state: string;
  /** The browser closes when it reaches a URL with this prefix. */
  returnUrl: string;
}

export interface AuthSessionAdapter {
  /** Resolves with the query parameters of the return URL, or null if the browser was closed. */
  requestAuthorization: (request: AuthSessionRequest) => Promise<Record<string, string> | null>;
}

export const authSessionAdapter: AuthSessionAdapter = {
  async requestAuthorization({ authorizationUrl: url, clientId, state, returnUrl }) {
    const request = new AuthRequest({ clientId, state, redirectUri: returnUrl, usePKCE: false });
    // `url` replaces the generated one, whose redirect_uri would be the app and not the server.
    const result = await request.promptAsync({ authorizationEndpoint: url }, { url });
    return 'params' in result ? result.params : null;
  },
};
