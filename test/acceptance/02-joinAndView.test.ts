import { screen } from '@testing-library/react-native';

import { connectChatUser, getTeamChatId } from '#test/builders/chat.ts';
import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import { fillField, pressButton } from '#test/support/app/actions.ts';
import {
  chooseMessageAction,
  findDeliveryStatus,
  openChat,
  sendText,
} from '#test/support/app/chat.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const ADMIN_VIEW_LABEL = /^Ada Admin, \w+, \d+:\d\d/;

const server = setUpServerProcess();

describe("on the first user's phone", () => {
  beforeEach(async () => {
    const team = await createTeam(server);
    await launchSignedIn(server, team.admin);
    await openChat();
    await screen.findByRole('heading', { name: 'No messages yet' });

    const member = await connectChatUser(server, await team.addMember({ displayName: 'Nia New' }));
    await member.sendMessage(await getTeamChatId(member), { body: 'hi' });
  });

  test("the new member's message appears live, with their name", async () => {
    expect(await screen.findByText('hi')).toBeOnTheScreen();
    expect(await screen.findByText('Nia New')).toBeOnTheScreen();
  });

  test('having the message on screen adds the first user to its viewers', async () => {
    await chooseMessageAction('hi', 'Seen by');

    expect(await screen.findByLabelText(ADMIN_VIEW_LABEL)).toBeOnTheScreen();
  });
});

test("the second user's viewers sheet lists the first user once they have opened the message", async () => {
  const team = await createTeam(server);
  const admin = await connectChatUser(server, team.admin);
  await launchSignedIn(server, await signInUser(server, { displayName: 'Nia New' }));
  await pressButton(/Join a team/);
  await fillField('Invite code', await team.getInviteCode());
  await pressButton('Join team');
  await openChat();
  await sendText('hi');
  await findDeliveryStatus('Sent');
  await chooseMessageAction('hi', 'Seen by');
  await screen.findByText(/^Nobody has seen this yet/);

  await admin.viewMessage(admin.listEvents('message:new')[0]);

  expect(await screen.findByLabelText(ADMIN_VIEW_LABEL)).toBeOnTheScreen();
});
