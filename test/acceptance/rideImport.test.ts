import { act, screen, waitFor } from '@testing-library/react-native';

import { buildArchive, buildTcxFile } from '#test/builders/activityFiles.ts';
import { createTeam } from '#test/builders/teams.ts';
import { pressButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const tcx = buildTcxFile();

const server = setUpServerProcess();

let phone;
beforeEach(async () => {
  phone = await launchSignedIn(server, (await createTeam(server)).admin);
  await pressButton('Import rides');
});

async function importFile(fileName, content) {
  phone.native.files.selectFile(fileName, content);
  await pressButton('Choose files');
}

test('a picked file becomes a ride, which its result opens', async () => {
  await importFile('morning.tcx', tcx);

  await pressButton(/Imported · morning\.tcx/);

  expect(await screen.findByLabelText('Distance: 6.0 km')).toBeOnTheScreen();
});

test('the results of an archive can be narrowed to the files that failed', async () => {
  await importFile('export.zip', buildArchive({ '1.tcx': tcx, '2.tcx': tcx.slice(0, -100) }));
  await pressButton(/1 failed/);
  await screen.findByText('Imported · 1.tcx');

  await pressButton('1 failed');

  await waitFor(() => expect(screen.queryByText('Imported · 1.tcx')).not.toBeOnTheScreen());
  expect(await screen.findByText(/^This file is incomplete/)).toBeOnTheScreen();
});

test('no file can be chosen offline, and the screen says why', async () => {
  phone.setOnline(false);

  expect(await screen.findByText('Importing rides needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeDisabled();
});

test('a file that another app opened offline can be sent again', async () => {
  const { uri } = phone.native.files.addTemporaryFile('morning.tcx', tcx);
  phone.setOnline(false);
  act(() => phone.native.system.receiveUrl(uri));
  await screen.findByText('Not uploaded');

  phone.setOnline(true);
  await pressButton('Try again');

  expect(await screen.findByText('Imported · morning.tcx')).toBeOnTheScreen();
});
