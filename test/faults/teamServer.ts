import { onTestFinished } from 'vitest';

import { connectChatUser } from '#test/builders/chat.ts';
import { insertSignedInTeam } from '#test/builders/storedTeams.ts';
import { createHttpClient } from '#test/support/httpClient.ts';
import { createClusterFromBuild } from '#test/support/serverProcess.ts';
import { startTcpProxy } from '#test/support/tcpProxy.ts';

/** The interval keeps a poll that sends messages below the rate limit. */
export const POLL_OPTIONS = { interval: 500, timeout: 60_000 };

/** The two ways in which the dependency behind a proxy can fail. */
export const OUTAGES = [
  { outage: 'refuses connections', setAvailable: (proxy, value) => proxy.setReachable(value) },
  { outage: 'hangs', setAvailable: (proxy, value) => proxy.setResponsive(value) },
];

export async function startProxyForTest(targetUrl: string) {
  const proxy = await startTcpProxy(targetUrl);
  onTestFinished(proxy.stop);
  return proxy;
}

export function connectMember(instance: { url: string }, member: { id: string; token: string }) {
  return connectChatUser(instance, { ...member, ...createHttpClient(instance.url, member.token) });
}

/**
 * Starts production instances, which reach one team's database through `databaseProxy`. `rider` is
 * the first member, connected to the first instance.
 */
export async function startTeamServer({
  memberCount = 2,
  instanceCount = 1,
  environment = {},
} = {}) {
  const cluster = await createClusterFromBuild();
  const databaseProxy = await startProxyForTest(cluster.variables.DATABASE_URL);
  onTestFinished(cluster.stop);
  const startInstance = () =>
    cluster.startInstance({ DATABASE_URL: databaseProxy.url, ...environment });
  await Promise.all(Array.from({ length: instanceCount }, startInstance));
  const team = await insertSignedInTeam(cluster.database, memberCount);

  return {
    ...team,
    database: cluster.database,
    variables: cluster.variables,
    databaseProxy,
    instances: cluster.instances,
    rider: await connectMember(cluster.instances[0], team.members[0]),
    connectRiderToNewInstance: async () => connectMember(await startInstance(), team.members[0]),
  };
}
