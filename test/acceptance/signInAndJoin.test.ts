import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import { fillField, pressButton, pressControl } from '#test/support/app/actions.ts';
import { createPhone, launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

describe('after asking for a sign-in code', () => {
  let phone, email;

  beforeEach(async () => {
    email = `${randomUUID()}@example.test`;
    phone = await createPhone(server);
    phone.launchApp();
    await fillField('Email', ` ${email.toUpperCase()} `);
    await pressButton('Email me a code');
    await screen.findByText('Check your email');
  });

  const enterEmailedCode = async () => fillField('Sign-in code', await server.getSignInCode(email));

  test('a wrong code is explained and cleared', async () => {
    const wrongCode = (await server.getSignInCode(email)) === '000000' ? '111111' : '000000';

    await fillField('Sign-in code', wrongCode);

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('a code entered offline can be sent again without retyping it', async () => {
    phone.setOnline(false);
    await enterEmailedCode();
    await screen.findByText(/Can’t reach Bunchline/);

    phone.setOnline(true);
    await pressButton('Sign in');

    expect(await screen.findByText('Find your bunch')).toBeOnTheScreen();
  });

  test('a new code is offered only after a minute', async () => {
    expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();

    phone.clock.advanceTime(60_000);
    await pressButton('Send a new code');

    expect(await screen.findByText(/ask for a new code in 60\ss/)).toBeOnTheScreen();
  });

  test('an invite link waits for the sign-in, then joins the team', async () => {
    const team = await createTeam(server);
    phone.native.system.receiveUrl(`bunchline://join/${await team.getInviteCode()}`);

    await enterEmailedCode();
    await pressButton('Join team');

    await screen.findByText('About you');
    expect((await team.admin.get(`/teams/${team.id}/members`)).body.items).toHaveLength(2);
  });
});

test('an unknown invite code is explained beside the field', async () => {
  await launchSignedIn(server, await signInUser(server));

  await pressButton(/Join a team/);
  await fillField('Invite code', 'abcd-2345');
  await pressButton('Join team');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No team has that code/);
});

test('Profile Setup stores a weight typed in pounds as kilograms', async () => {
  const rider = await (await createTeam(server)).addMember({ displayName: undefined });
  await launchSignedIn(server, rider);

  await fillField('Name', 'Rae Rider');
  await pressControl('radio', 'Miles');
  await screen.findByRole('radio', { name: 'Miles', checked: true });
  await fillField('Weight', '154,5');
  await pressButton('Continue');

  await screen.findByRole('tab', { name: 'Home' });
  await waitFor(async () => expect((await rider.get('/me')).body.weightKg).toBeCloseTo(70.08));
});
