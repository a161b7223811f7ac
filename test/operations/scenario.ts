import { insertSignedInTeam } from '#test/builders/storedTeams.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';
import type { TestServer } from '#test/support/testServer.ts';

export function createScenarioUser(server: TestServer, user: { id: string; token: string }) {
  return { ...createHttpClient(server.url, user.token), ...user };
}

export type ScenarioUser = ReturnType<typeof createScenarioUser>;

/** A team, and one user for each way of relating to it. */
export interface Scenario {
  server: TestServer;
  teamId: string;
  /** The team channel. */
  chatId: string;
  admin: ScenarioUser;
  coach: ScenarioUser;
  /** The rider whose ride, route, message or plan a request names. */
  owner: ScenarioUser;
  /** Any other rider. */
  rider: ScenarioUser;
  /** An admin until `removeMember`, so that it can first gain access to a resource. */
  removedMember: ScenarioUser;
  /** The admin of another team. */
  nonMember: ScenarioUser;
}

export async function createScenario(server: TestServer): Promise<Scenario> {
  const { database } = server;
  const { teamId, chatId, members } = await insertSignedInTeam(database, 5, [
    'admin',
    'admin',
    'coach',
  ]);
  const otherTeam = await insertSignedInTeam(database, 1);
  const [admin, removedMember, coach, owner, rider, nonMember] = [
    ...members,
    ...otherTeam.members,
  ].map((user) => createScenarioUser(server, user));
  return { server, teamId, chatId, admin, coach, owner, rider, removedMember, nonMember };
}

export async function removeMember({ admin, teamId, removedMember }: Scenario) {
  await requireSuccess(admin.delete(`/teams/${teamId}/members/${removedMember.id}`));
}
