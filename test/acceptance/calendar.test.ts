import { act, screen, waitFor } from '@testing-library/react-native';

import { createEvent, getDateFromToday } from '#test/builders/events.ts';
import { buildGpx, importRoute } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
} from '#test/support/app/actions.ts';
import { pickDateTime } from '#test/support/app/dateTime.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let team, phone;
beforeEach(async () => {
  team = await createTeam(server);
});

async function launchAs(role) {
  phone = await launchSignedIn(server, await team.addMember({ role }));
  await screen.findByText('No race on the calendar');
}

function waitForServerEvents(expected) {
  return waitFor(async () =>
    expect((await team.admin.get('/events')).body.items).toMatchObject(expected),
  );
}

async function openServerRace(overrides = {}) {
  const event = await createEvent(team.admin, overrides);
  await pressButton('Spring Classic');
  await screen.findByRole('heading', { name: 'Spring Classic' });
  return event;
}

async function startNewEvent(name) {
  await pressButton('All events');
  await pressButton('Add event');
  await fillField('Name', name);
  await pickDateTime('Date', '2047-03-10');
}

async function saveForm() {
  await pressButton('Save and notify team');
  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
}

async function editOpenEvent(label, text) {
  await pressButton('More options');
  await pressButton('Edit event');
  await fillField(label, text);
  await saveForm();
}

describe('a rider', () => {
  beforeEach(() => launchAs('rider'));

  test('sees a countdown to the next race on Home', async () => {
    await createEvent(team.admin, { name: 'Yesterday’s race', date: getDateFromToday(-1) });
    await createEvent(team.admin, { kind: 'group_ride', date: getDateFromToday(1) });
    await createEvent(team.admin, { name: 'Autumn Classic', date: getDateFromToday(40) });
    await createEvent(team.admin, { name: 'Hill climb', date: getDateFromToday(33) });

    expect(await screen.findByRole('button', { name: 'Hill climb' })).toHaveTextContent(
      /33days to go/,
    );
  });

  test('sees the course map and profile of a race', async () => {
    await openServerRace({ routeId: (await importRoute(team.admin)).id });

    expect(await screen.findByLabelText('Map of the route')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Elevation profile/)).toBeOnTheScreen();
  });

  test('loads the course into the Ride tab', async () => {
    await openServerRace({ routeId: (await importRoute(team.admin, { name: 'Hill loop' })).id });

    await pressButton('Ride the course');

    expect(await screen.findByRole('tab', { name: /^Ride/, selected: true })).toBeOnTheScreen();
    expect(await screen.findByText('Hill loop')).toBeOnTheScreen();
  });

  test('is offered no way to add or edit an event', async () => {
    await openServerRace();
    expect(
      screen.queryByRole('button', { name: /More options|Add a course/ }),
    ).not.toBeOnTheScreen();

    await pressButton('Back');
    await pressButton('All events');
    await screen.findByText('Upcoming');
    expect(screen.queryByRole('button', { name: 'Add event' })).not.toBeOnTheScreen();
  });

  test('opens a linked event that is older than the loaded ones', async () => {
    const { id } = await createEvent(team.admin, { date: '2020-03-08' });

    act(() => phone.native.system.receiveUrl(`bunchline://events/${id}`));

    expect(await screen.findByText('Sunday 8 March 2020')).toBeOnTheScreen();
  });

  test('loads earlier seasons in the list of past events', async () => {
    await createEvent(team.admin, { date: '2020-03-08' });

    await pressButton('All events');
    await pressControl('radio', 'Past');
    await pressButton('Show earlier events');

    expect(await screen.findByText('March 2020')).toBeOnTheScreen();
  });

  test('is told when the open event is deleted', async () => {
    const { id } = await openServerRace();

    await team.admin.delete(`/events/${id}`);

    expect(await screen.findByText('This event was removed')).toBeOnTheScreen();
  });
});

describe('a coach', () => {
  beforeEach(() => launchAs('coach'));

  test('adds a group ride with a course from a new GPX file', async () => {
    await startNewEvent('Club run');
    await pressControl('radio', 'Group ride');
    await pickDateTime('Start time', '08:30');
    await fillField('Location', ' Market Square ');
    phone.native.files.selectFile('loop.gpx', buildGpx({ name: 'Lake loop' }));
    await pressButton(/^Course:/);
    await pressButton(/Import a GPX file/);
    await screen.findByLabelText('Course: Lake loop');
    await saveForm();

    await waitForServerEvents([
      {
        kind: 'group_ride',
        name: 'Club run',
        date: '2047-03-10',
        startTime: '08:30',
        location: 'Market Square',
        route: { name: 'Lake loop' },
      },
    ]);
  });

  test('attaches a course from the library', async () => {
    const route = await importRoute(team.admin, { name: 'Hill loop' });
    await openServerRace();

    await pressButton('Add a course');
    await pressButton(/^Course:/);
    await pressControl('radio', 'Hill loop');
    await screen.findByLabelText('Course: Hill loop');
    await saveForm();

    await waitForServerEvents([{ routeId: route.id }]);
  });

  test('must enter a name and a date', async () => {
    await pressButton('No race on the calendar');
    await pressButton('Save');

    expect(await screen.findByText('Enter a name of up to 80 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the date of the event.')).toBeOnTheScreen();
  });

  test('deletes an event', async () => {
    await openServerRace();

    await pressButton('More options');
    await pressButton('Delete event');
    await pressDialogButton(phone, 'Delete');

    expect(await screen.findByText('No race on the calendar')).toBeOnTheScreen();
    await waitForServerEvents([]);
  });

  test('adds and edits a race offline, which is sent after a restart', async () => {
    act(() => phone.setOnline(false));
    await startNewEvent('Hill climb');
    await saveForm();

    phone.restartApp();
    await pressButton('Hill climb');
    await screen.findByText('Waiting to sync');
    await editOpenEvent('Location', 'Beacon Lane');
    act(() => phone.setOnline(true));

    await waitForServerEvents([{ name: 'Hill climb', location: 'Beacon Lane' }]);
  });

  test('keeps a colleague’s edit of another field when offline edits arrive', async () => {
    const { id } = await openServerRace();
    act(() => phone.setOnline(false));
    await editOpenEvent('Location', 'Airfield');
    await editOpenEvent('Name', 'Airfield Classic');

    await team.admin.patch(`/events/${id}`, { startTime: '10:00' });
    act(() => phone.setOnline(true));

    await waitForServerEvents([
      { name: 'Airfield Classic', location: 'Airfield', startTime: '10:00' },
    ]);
  });

  test('can discard an edit that the server rejected', async () => {
    const { id } = await openServerRace();
    act(() => phone.setOnline(false));
    await editOpenEvent('Location', 'Airfield');
    await team.admin.delete(`/events/${id}`);
    act(() => phone.setOnline(true));

    await screen.findByText('This event has been removed from the calendar.');
    await pressButton('Discard change');
    await pressDialogButton(phone, 'Discard');

    expect(await screen.findByText('No race on the calendar')).toBeOnTheScreen();
  });
});
