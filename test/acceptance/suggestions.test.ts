import { fireEvent, screen } from '@testing-library/react-native';

import { createTeam } from '#test/builders/teams.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let rider;
beforeEach(async () => {
  await server.callFake('suggestionProvider', 'reset');
  rider = (await createTeam(server, { admin: { weeklyHours: 7 } })).admin;
});

test('Home shows a requested suggestion and its basis', async () => {
  await launchSignedIn(server, rider);

  fireEvent.press(await screen.findByText('Get a suggestion'));

  await screen.findByText('Ride for an hour');
  expect(screen.getByText('2 left today')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Based on fitness 49, fatigue 43 and form 0'));
  await screen.findByText('Days since a rest');
});

test('a failure says "Suggestion unavailable" and keeps the last suggestion', async () => {
  await rider.post('/suggestions');
  await server.callFake('suggestionProvider', 'setOutcome', 'reject');
  await launchSignedIn(server, rider);

  fireEvent.press(await screen.findByText('New suggestion'));

  await screen.findByText('Suggestion unavailable');
  expect(screen.getByText('Ride for an hour')).toBeOnTheScreen();
});

test('the third suggestion of a day is the last', async () => {
  await rider.post('/suggestions');
  await rider.post('/suggestions');
  await launchSignedIn(server, rider);

  fireEvent.press(await screen.findByText('New suggestion'));

  await screen.findByText(/three suggestions for today/);
  expect(screen.queryByText('New suggestion')).not.toBeOnTheScreen();
});
