export function createFakeAuthSession() {
  const authSession = {
    /** What the rider does in the browser. It returns the app's URL, or null to close the browser. */
    handlePage: async (_authorizationUrl: string): Promise<URL | null> => null,

    async requestAuthorization({ authorizationUrl }: { authorizationUrl: string }) {
      const returnUrl = await authSession.handlePage(authorizationUrl);
      return returnUrl && Object.fromEntries(returnUrl.searchParams);
    },
  };
  return authSession;
}
