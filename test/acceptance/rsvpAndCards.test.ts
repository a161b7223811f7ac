import { act, screen, waitFor } from '@testing-library/react-native';

import { createEvent, getDateFromToday, setRsvp } from '#test/builders/events.ts';
import { saveRide } from '#test/builders/rides.ts';
import { importRoute } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { fillField, pressButton, pressControl } from '#test/support/app/actions.ts';
import { findDeliveryStatus, openChat } from '#test/support/app/chat.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { addLibraryWorkout, getWeekStartAt, openPlanEditor } from '#test/support/app/planning.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let team, rider;
beforeEach(async () => {
  team = await createTeam(server);
  rider = await team.addMember({ displayName: 'Rae Rider' });
});

const openLink = (phone, path) => act(() => phone.native.system.receiveUrl(`bunchline://${path}`));

async function chooseTeamChannel() {
  await pressButton('Share to a chat');
  await pressControl('radio', 'Hill Club');
}

test('a rider answers on the card in the team channel and sees the counts change', async () => {
  const { id } = await createEvent(team.admin);
  await launchSignedIn(server, rider);
  await openChat();

  await pressControl('radio', 'Going, 0 riders');
  await setRsvp(team.admin, id);

  expect(await screen.findByLabelText('Going, 2 riders')).toBeChecked();
});

test('the card of a deleted event says so and takes no answer', async () => {
  const { id } = await createEvent(team.admin);
  await launchSignedIn(server, rider);
  await openChat();
  await screen.findByLabelText('Going, 0 riders');

  await team.admin.delete(`/events/${id}`);

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Going, 0 riders')).not.toBeOnTheScreen();
});

test('the list of answers groups the team by answer', async () => {
  await setRsvp(team.admin, (await createEvent(team.admin)).id, 'maybe');
  await launchSignedIn(server, rider);
  await pressButton('Spring Classic');

  await pressButton('See answers');

  await screen.findByText('Maybe · 1');
  const texts = screen
    .getAllByText(/ · 1$|^Ada Admin$|^Rae Rider$/)
    .map(({ props }) => props.children);
  expect(texts).toEqual(['Maybe · 1', 'Ada Admin', 'No answer · 1', 'Rae Rider']);
});

test('the last answer given offline counts at once and is sent after a restart', async () => {
  const { id } = await createEvent(team.admin);
  const phone = await launchSignedIn(server, rider);
  await pressButton('Spring Classic');
  act(() => phone.setOnline(false));

  await pressControl('radio', 'Going, 0 riders');
  await screen.findByLabelText('Going, 1 rider');
  await pressControl('radio', 'Maybe, 0 riders');
  await screen.findByLabelText('Maybe, 1 rider');
  phone.restartApp();
  act(() => phone.setOnline(true));

  await waitFor(async () =>
    expect((await rider.get(`/events/${id}`)).body.rsvps).toEqual([
      { userId: rider.id, status: 'maybe' },
    ]),
  );
});

test('a group ride that a rider is going to is on Home and in a week without a plan', async () => {
  const fields = { kind: 'group_ride', name: 'Club run', date: getDateFromToday(0) };
  await setRsvp(rider, (await createEvent(team.admin, fields)).id);
  await launchSignedIn(server, rider);
  await screen.findByText('Club run');

  await pressButton(/^This week.*going to Club run/);

  expect(await screen.findAllByText('Nothing planned')).toHaveLength(6);
  expect(screen.getByText('Club run')).toBeOnTheScreen();
});

test('the editor and the grid flag a hard Sunday before a Monday race', async () => {
  const warning = 'Hard workout the day before Spring Classic';
  await setRsvp(rider, (await createEvent(team.admin, { date: getWeekStartAt(1) })).id);
  await launchSignedIn(server, await team.addMember({ role: 'coach', displayName: 'Cy Coach' }));
  await openPlanEditor('Rae Rider');

  await addLibraryWorkout('Sunday', 'VO2 max 5 × 4');
  await screen.findByText(warning);
  await pressButton('Back');

  expect(
    await screen.findByLabelText(new RegExp(`^Plan of Rae Rider.*${warning}`)),
  ).toBeOnTheScreen();
});

test('a ride that is shared offline shows as a card and is sent on reconnecting', async () => {
  await saveRide(rider, { title: 'Chaingang' });
  const phone = await launchSignedIn(server, rider);
  await pressButton('Chaingang');
  await pressButton('More options');
  await chooseTeamChannel();
  act(() => phone.setOnline(false));

  await pressButton('Send to Hill Club');
  await findDeliveryStatus('Sending');
  expect(screen.getByLabelText('Avg power: 200 W')).toBeOnTheScreen();
  act(() => phone.setOnline(true));

  expect(await findDeliveryStatus('Sent')).toBeOnTheScreen();
});

test("a shared route's card opens the route", async () => {
  const { id } = await importRoute(team.admin, { name: 'Hill loop' });
  openLink(await launchSignedIn(server, rider), `routes/${id}`);
  await chooseTeamChannel();
  await fillField('Add a caption', 'This one on Sunday?');
  await pressButton('Send to Hill Club');
  await screen.findByText(/^This one on Sunday\?/);

  await pressButton('Hill loop');

  expect(await screen.findByLabelText('Map of the route')).toBeOnTheScreen();
});
