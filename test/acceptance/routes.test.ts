import { act, screen, waitFor } from '@testing-library/react-native';

import { buildGpx, buildPoints, importRoute, wrapGpx } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { pickRouteFile } from '#test/support/app/routes.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let team, rider, phone;
beforeEach(async () => {
  team = await createTeam(server);
  rider = await team.addMember({ role: 'admin' });
  phone = await launchSignedIn(server, rider);
});

const fetchItems = async (path) => (await rider.get(path)).body.items;
const waitForItems = (path, items) =>
  waitFor(async () => expect(await fetchItems(path)).toMatchObject(items));
const listStoredPaths = () => [...phone.native.files.contentsByPath.keys()];

async function openRoute(options = {}) {
  await importRoute(team.admin, options);
  await openTab('Routes');
  await pressButton('Hill loop');
  await screen.findByRole('button', { name: 'Use in live ride' });
}

async function renameOpenRoute(name) {
  await pressButton('Options for Hill loop');
  await pressButton('Rename route');
  await fillField('Route name', name);
  await pressButton('Save');
  await screen.findByRole('heading', { name });
}

function openFileFromOtherApp(path) {
  const { uri } = phone.native.files.addTemporaryFile(path, buildGpx());
  act(() => phone.native.system.receiveUrl(uri));
}

describe('importing', () => {
  test('says that the team will see the route', async () => {
    await pickRouteFile(phone, buildGpx());

    expect(await screen.findByText('Everyone in your team will see this route')).toBeOnTheScreen();
  });

  test('waits offline, across a restart, and keeps the name of the file', async () => {
    phone.setOnline(false);
    await pickRouteFile(phone, buildGpx({ name: '' }), 'Café & cols.gpx');
    await pressButton('Import route');
    await screen.findByText('Waiting for a connection');

    phone.restartApp();
    await openTab('Routes');
    phone.setOnline(true);

    expect(await screen.findByText('Café & cols')).toBeOnTheScreen();
  });

  test('names the reason for a rejection, and accepts another file', async () => {
    await pickRouteFile(phone, wrapGpx('<wpt lat="45" lon="6"/>'));
    await pressButton('Import route');
    await screen.findByText(/^This file has only waypoints/);

    phone.native.files.selectFile('track.gpx', buildGpx());
    await pressButton('Choose another file');
    await pressButton('Import route');

    expect(await screen.findByRole('heading', { name: 'Hill loop' })).toBeOnTheScreen();
    await waitFor(() => expect(listStoredPaths().join()).not.toContain('outbox'));
  });
});

describe('a file from another app', () => {
  test('becomes a route, also when it launches the app', async () => {
    await screen.findByRole('tab', { name: 'Routes' });
    phone.restartApp();
    openFileFromOtherApp('loop.gpx');

    await pressButton('Import route');

    await waitForItems('/routes', [{ name: 'Hill loop' }]);
  });

  test('goes to ride import if the rider says that it is a ride', async () => {
    openFileFromOtherApp('morning.gpx');

    await pressControl('radio', 'A ride that I did');
    await pressButton('Import ride');

    await waitForItems('/ride-imports', [{ fileName: 'morning.gpx' }]);
  });

  test('goes to ride import at once if it is FIT', async () => {
    openFileFromOtherApp('morning.FIT');

    await waitForItems('/ride-imports', [{ fileName: 'morning.FIT' }]);
  });

  test('does not stay in the iOS inbox', async () => {
    openFileFromOtherApp('Documents/Inbox/loop.gpx');

    await pressButton('Import route');

    await screen.findByRole('heading', { name: 'Hill loop' });
    expect(listStoredPaths().join()).not.toContain('Inbox');
  });
});

test('the search ignores case and accents', async () => {
  await importRoute(team.admin, { name: 'Côte de Domancy' });
  await importRoute(team.admin, { name: 'Lake loop' });
  await openTab('Routes');
  await screen.findByText('Lake loop');

  await fillField('Search routes', 'cote ');

  expect(screen.getByText('Côte de Domancy')).toBeOnTheScreen();
  expect(screen.queryByText('Lake loop')).not.toBeOnTheScreen();
});

describe('a route', () => {
  test('without elevations says so', async () => {
    await openRoute({ segments: [buildPoints({ getElevationM: () => NaN })] });

    expect(screen.getByText('No elevation data')).toBeOnTheScreen();
  });

  test('that was opened once can be chosen for a ride offline', async () => {
    await openRoute();
    phone.setOnline(false);
    phone.restartApp();

    await openTab('Routes');
    await pressButton('Hill loop');
    await pressButton('Use in live ride');

    await screen.findByRole('tab', { name: 'Ride', selected: true });
    expect(screen.getByText('Hill loop')).toBeOnTheScreen();
  });

  test('is renamed offline and on the server after reconnection', async () => {
    await openRoute();
    phone.setOnline(false);
    await renameOpenRoute('Sunday hills');

    phone.setOnline(true);

    await waitForItems('/routes', [{ name: 'Sunday hills' }]);
  });

  test('gets its name back, with the reason, if the server refuses the new one', async () => {
    await openRoute();
    phone.setOnline(false);
    await renameOpenRoute('Sunday hills');
    await team.admin.patch(`/teams/${team.id}/members/${rider.id}`, { role: 'rider' });

    phone.setOnline(true);

    expect(await screen.findByText('Your role in the team doesn’t allow that.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Hill loop' })).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await openRoute();

    await pressButton('Options for Hill loop');
    await pressButton('Delete route');
    await pressDialogButton(phone, 'Delete');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
    await waitForItems('/routes', []);
  });

  test("goes to Strava as a saved file and a link to Strava's route builder", async () => {
    await openRoute();

    await pressButton('Send to Strava');
    await pressButton('Save GPX file');
    await waitFor(() =>
      expect(phone.native.files.sharedFiles).toMatchObject([{ name: 'Hill loop.gpx' }]),
    );
    await pressButton('Open Strava’s route builder');

    await waitFor(() =>
      expect(phone.native.system.openedUrls).toEqual(['https://www.strava.com/routes/new']),
    );
  });
});
