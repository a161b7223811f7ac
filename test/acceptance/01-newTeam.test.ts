import { screen, within } from '@testing-library/react-native';

import { formatInviteCode } from '@bunchline/core/contract/invites.ts';
import { signInUser } from '#test/builders/users.ts';
import { fillField, pressButton } from '#test/support/app/actions.ts';
import { openChat } from '#test/support/app/chat.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

describe('a signed-in user without a team creates "Hill Club"', () => {
  let user;

  beforeEach(async () => {
    user = await signInUser(server);
    await launchSignedIn(server, user);
    await pressButton(/Create a team/);
    await fillField('Team name', 'Hill Club');
    await pressButton('Create team');
    await fillField('Name', 'Ada Admin');
    await pressButton('Continue');
    await screen.findByRole('heading', { name: 'Hill Club' });
  });

  test('and becomes its admin', async () => {
    const ownRow = await screen.findByRole('button', { name: /Ada Admin \(you\)/ });

    expect(within(ownRow).getByText('Admin')).toBeOnTheScreen();
  });

  test('and sees an empty team chat', async () => {
    await pressButton('Back');
    await openChat('Hill Club');

    expect(await screen.findByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
  });

  test('and sees its invite code', async () => {
    const { teamId } = (await user.get('/me')).body.membership;
    const { inviteCode } = (await user.get(`/teams/${teamId}`)).body;

    expect(screen.getByText(formatInviteCode(inviteCode))).toBeOnTheScreen();
  });
});
