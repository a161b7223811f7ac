import { screen } from '@testing-library/react-native';

import { buildGpx } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { pickRouteFile } from '#test/support/app/routes.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

test('a 12 MB GPX is rejected with a size message and creates no route', async () => {
  const { admin: rider } = await createTeam(server);
  const phone = await launchSignedIn(server, rider);

  await pickRouteFile(phone, buildGpx().padEnd(12 * 1024 * 1024));

  expect(await screen.findByText(/^This file is larger than 10 MB/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import route' })).not.toBeOnTheScreen();
  expect((await rider.get('/routes')).body.items).toEqual([]);
});
