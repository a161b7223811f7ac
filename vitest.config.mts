import { defineConfig } from 'vitest/config';

const commonOptions = {
  setupFiles: ['test/support/configureFastCheck.ts'],
  // No test mocks a module, so the files of one worker can share the loaded modules.
  isolate: false,
};

/** A project whose tests start the real server on temporary databases. */
function createServerProject(name: string, testTimeout: number, globalSetup: string[] = []) {
  return {
    test: {
      name,
      include: [`test/${name}/**/*.test.ts`],
      globalSetup,
      ...commonOptions,
      testTimeout,
      // The server's worker threads inherit this loader.
      execArgv: ['--import', 'tsx'],
      hookTimeout: testTimeout,
      expect: { poll: { timeout: 15_000 } },
    },
  };
}

export default defineConfig({
  test: {
    // Each test server holds several of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,server}/src/**/*.test.ts'],
          ...commonOptions,
          testTimeout: 60_000,
        },
      },
      { test: { name: 'builds', include: ['test/builds/*.test.ts'] } },
      createServerProject('api', 60_000),
      createServerProject('corpus', 120_000),
      createServerProject('faults', 180_000, ['test/faults/globalSetup.ts']),
    ],
  },
});
