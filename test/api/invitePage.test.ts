import { expect, test } from 'vitest';

import { createTeam } from '#test/builders/teams.ts';
import { createHttpClient } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const client = createHttpClient(server.url);

const fetchPage = async (inviteCode) => (await client.get(`/join/${inviteCode}`)).body.toString();

test('the invite page links to the app with the normalized code', async () => {
  expect(await fetchPage('abcd-2345')).toContain('href="bunchline://join/ABCD2345"');
});

test("the page of a team's code differs from that of an unknown code only in the code", async () => {
  const inviteCode = await (await createTeam(server)).getInviteCode();
  const codePattern = new RegExp(`${inviteCode.slice(0, 4)}(-?)${inviteCode.slice(4)}`, 'g');

  const page = await fetchPage(inviteCode);

  expect(page.replace(codePattern, 'AAAA$1BBBB')).toBe(await fetchPage('AAAABBBB'));
});

test('markup in place of a code is rejected', async () => {
  expect((await client.get(`/join/${encodeURIComponent('<script>')}`)).status).toBe(400);
});
