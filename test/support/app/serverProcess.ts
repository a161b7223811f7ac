import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import type { startTestServer } from '#test/support/testServer.ts';

/**
 * Runs the test server for the tests of one Jest file. It has its own process, because the phone
 * presets cannot load the server's modules.
 */
export function setUpServerProcess(options: Parameters<typeof startTestServer>[0] = {}) {
  let child: ChildProcess;

  /** Calls a method of one of the test server's fakes, such as `clock` or `mailer`. */
  function callFake(fakeName: string, methodName: string, ...parameters: unknown[]): Promise<any> {
    const callId = randomUUID();
    return new Promise((resolve, reject) => {
      child.on('message', function handleReply(reply: any) {
        if (reply.callId !== callId) {
          return;
        }
        child.off('message', handleReply);
        if (reply.errorMessage) {
          reject(new Error(reply.errorMessage));
        } else {
          resolve(reply.result);
        }
      });
      child.send({ callId, fakeName, methodName, parameters });
    });
  }

  const server = {
    url: '',
    callFake,
    getSignInCode: (email: string) => callFake('mailer', 'getSignInCode', email),
  };

  beforeAll(async () => {
    child = fork(require.resolve('./serverProcessEntry.ts'), [JSON.stringify(options)], {
      execArgv: ['--import', 'tsx'],
    });
    server.url = await new Promise((resolve, reject) => {
      child.once('message', ({ url }) => resolve(url));
      child.once('exit', (code) => reject(new Error(`The test server exited with code ${code}`)));
    });
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return server;
}
