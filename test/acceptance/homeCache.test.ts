import { screen } from '@testing-library/react-native';

import { countDaysBetween, getWeekStart } from '@bunchline/core/localDate.ts';
import { createEvent, getDateFromToday } from '#test/builders/events.ts';
import { buildWorkout, publishPlan } from '#test/builders/plans.ts';
import { createTeam } from '#test/builders/teams.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { startTcpProxy } from '#test/support/tcpProxy.ts';

const server = setUpServerProcess();

let network;
beforeEach(async () => {
  network = await startTcpProxy(server.url);
});
afterEach(() => network.stop());

/** Today's workout, form, the suggestion and the next race. */
async function expectHomeCards() {
  expect(await screen.findAllByText('Hill repeats')).not.toHaveLength(0);
  expect(await screen.findByLabelText(/^Fitness: \d+ CTL/)).toBeOnTheScreen();
  expect(await screen.findByText('Ride for an hour')).toBeOnTheScreen();
  expect(await screen.findAllByText('Spring Classic')).not.toHaveLength(0);
}

test('Home renders from the cache before any request returns', async () => {
  const { admin } = await createTeam(server, { admin: { ftpW: 250, weeklyHours: 7 } });
  const today = getDateFromToday(0);
  const weekStart = getWeekStart(today);
  const workout = buildWorkout({ title: 'Hill repeats', day: countDaysBetween(weekStart, today) });
  await publishPlan(admin, [admin], weekStart, [workout]);
  await requireSuccess(admin.post('/suggestions'));
  await createEvent(admin, { name: 'Spring Classic' });
  const phone = await launchSignedIn(network, admin);
  await expectHomeCards();

  // The phone stays online, so it sends its requests, but none is answered or fails.
  network.setResponsive(false);
  phone.restartApp();

  await expectHomeCards();
});
