import { render, screen } from '@testing-library/react-native';

import { App } from '@bunchline/mobile/App.tsx';
import { createAppServices, type AppServices } from '@bunchline/mobile/lib/services/appServices.ts';
import type { TestUser } from '#test/builders/users.ts';
import { createFakeClock } from '#test/fakes/clock.ts';
import { createFakeAdapters } from '#test/fakes/device/index.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { startTcpProxy } from '#test/support/tcpProxy.ts';

const cleanupFunctions: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanupFunctions.splice(0)) {
    await cleanUp();
  }
});

/**
 * A phone with fake devices, real SQLite and a real connection to `server`. The test fails if the
 * app reports a crash that the test has not removed from `native.crashReporter.errors`.
 */
export async function createPhone(server: { url: string }) {
  const network = await startTcpProxy(server.url);
  const native = createFakeAdapters();
  const clock = createFakeClock();
  let services: AppServices | undefined;
  let unmountApp: (() => void) | undefined;

  /** Returns the services of the app's process, starting it without screens if it is not running. */
  function getServices() {
    services ??= createAppServices({ apiUrl: network.url, appVersion: '1.0.0', clock, native });
    return services;
  }

  function launchApp() {
    render(<App services={getServices()} />);
    unmountApp = screen.unmount;
  }

  /** Ends the process without warning. A fake with per-process state has an `endProcess` method. */
  function killApp() {
    Object.values(native).forEach((adapter) => adapter.endProcess?.());
    unmountApp?.();
    unmountApp = undefined;
    services = undefined;
  }

  cleanupFunctions.push(async () => {
    killApp();
    await network.stop();
    expect(native.crashReporter.errors).toEqual([]);
  });

  return {
    native,
    clock,
    getServices,
    getAccount: () => getServices().session.getAccount(),
    launchApp,
    killApp,
    restartApp() {
      killApp();
      launchApp();
    },
    setOnline(isOnline: boolean) {
      network.setReachable(isOnline);
      native.connectivity.setOnline(isOnline);
    },
    dropReplies: network.dropReplies,
    /** Stores the session of `user`, without the sign-in screens. */
    async storeSession(user: TestUser) {
      await getServices().session.signIn({
        token: user.token,
        user: await requireSuccess(user.get('/me')),
      });
    },
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Launches the app on a new phone on which `user` is signed in. */
export async function launchSignedIn(server: { url: string }, user: TestUser) {
  const phone = await createPhone(server);
  await phone.storeSession(user);
  phone.launchApp();
  return phone;
}
