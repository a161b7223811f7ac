import type { CreateSessionRequest } from '@bunchline/core/contract/auth.ts';
import { createSession, requestSignInCode } from '#mobile/lib/api/auth.ts';

import { useServices } from './useServices.ts';

interface SignInRequests {
  sendCode: (email: string) => Promise<void>;
  signIn: (request: CreateSessionRequest) => Promise<void>;
}

export function useSignIn(): SignInRequests {
  const { publicApi, session } = useServices();
  return {
    sendCode: (email) => requestSignInCode(publicApi, email),
    signIn: async (request) => session.signIn(await createSession(publicApi, request)),
  };
}
