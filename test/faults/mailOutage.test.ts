import { afterAll, expect, test } from 'vitest';

import { startMailCatcher } from '@bunchline/dev/server/mailCatcher.ts';
import { signInUser } from '#test/builders/users.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';
import { listJobs, startDelayedJobs } from '#test/support/jobs.ts';

import { OUTAGES, POLL_OPTIONS, startProxyForTest, startTeamServer } from './teamServer.ts';

const mailCatcher = await startMailCatcher();
afterAll(mailCatcher.stop);

async function startServerWithMailProxy() {
  const mailProxy = await startProxyForTest(mailCatcher.url);
  const server = await startTeamServer({ environment: { SMTP_URL: mailProxy.url } });
  return { ...server, mailProxy, url: server.instances[0].url };
}

const getSignInCode = (email) => mailCatcher.getLastMailText(email).match(/\d{6}/)[0];

test.each(OUTAGES)(
  'sign-in fails with mail_unavailable while the SMTP server $outage, and works afterwards',
  async ({ setAvailable }) => {
    const { url, mailProxy } = await startServerWithMailProxy();
    const email = 'ada@example.test';

    setAvailable(mailProxy, false);
    expect(await createHttpClient(url).post('/auth/codes', { email })).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
    setAvailable(mailProxy, true);

    const user = await signInUser({ url, getSignInCode }, { email });
    expect(await requireSuccess(user.get('/me'))).toMatchObject({ email });
  },
);

test('a mention email that failed is sent once the SMTP server is back', async () => {
  const server = await startServerWithMailProxy();
  const { url, mailProxy, rider, chatId, members } = server;
  const { email } = await requireSuccess(createHttpClient(url, members[1].token).get('/me'));
  const listMailJobs = () => listJobs(server, 'email_mention');
  await rider.sendMessage(chatId, { body: 'Bring a pump', mentions: [members[1].id] });
  await expect.poll(listMailJobs).toHaveLength(1);

  mailProxy.setReachable(false);
  await startDelayedJobs(server);
  await expect.poll(listMailJobs).toEqual([{ lastError: expect.any(String) }]);
  mailProxy.setReachable(true);

  await expect.poll(listMailJobs, POLL_OPTIONS).toEqual([]);
  expect(mailCatcher.getLastMailText(email)).toContain('Bring a pump');
});
