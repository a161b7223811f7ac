import { waitForJobs } from './jobs.ts';
import type { TestServer } from './testServer.ts';

/** Waits for the due jobs, then returns the push sender's calls for `user`. */
export async function listPushes(server: TestServer, user: { id: string }) {
  await waitForJobs(server);
  return server.pushSender.listCalls(user.id);
}
