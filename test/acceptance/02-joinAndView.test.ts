import { screen } from '@testing-library/react-native';

import { connectChatUser, getTeamChatId } from '#test/builders/chat.ts';
import { createTeam } from '#test/builders/teams.ts';
import { chooseMessageAction, openChat } from '#test/support/app/chat.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

beforeEach(async () => {
  const team = await createTeam(server);
  await launchSignedIn(server, team.admin);
  await openChat();
  await screen.findByRole('heading', { name: 'No messages yet' });

  const newMember = await connectChatUser(server, await team.addMember({ displayName: 'Nia New' }));
  await newMember.sendMessage(await getTeamChatId(newMember), { body: 'hi' });
});

test('the message of a member who joined with the code appears live, with their name', async () => {
  expect(await screen.findByText('hi')).toBeOnTheScreen();
  expect(await screen.findByText('Nia New')).toBeOnTheScreen();
});

test('the viewers sheet lists the user who saw the message, with the time', async () => {
  await chooseMessageAction('hi', 'Seen by');

  expect(await screen.findByLabelText(/^Ada Admin, \w+, \d+:\d\d/)).toBeOnTheScreen();
});
