import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { buildRideRequest, saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const FTP_W = 200;
/** The only loads on these two dates that give CTL 50 and ATL 60 on 19 March. */
const EARLIER_TSS = { '2027-02-19': 3387.5, '2027-03-19': 374.75 };

const server = setUpServerProcess();

let rider, phone;
beforeEach(async () => {
  await server.callFake('clock', 'setTimeMs', Date.parse('2027-03-20T18:00:00Z'));
  rider = (await createTeam(server, { admin: { ftpW: FTP_W } })).admin;
  for (const [date, tss] of Object.entries(EARLIER_TSS)) {
    // Three times FTP scores 1 TSS in 4 s.
    const samples = buildSamples({ durationS: tss * 4, powerW: 3 * FTP_W });
    await saveRide(rider, { startedAt: `${date}T09:00:00Z`, samples });
  }
  phone = await launchSignedIn(server, rider);
  await screen.findByLabelText('Fitness: 49 CTL');
});

test.each([
  ['one ride', { '09:00': 3600 }],
  ['two rides', { '09:00': 2160, '15:00': 1440 }],
])(
  '100 TSS from %s after CTL 50 and ATL 60 gives 51.19, 65.71 and TSB −10',
  async (_description, durationsS) => {
    const { rides } = await phone.getAccount();
    for (const [time, durationS] of Object.entries(durationsS)) {
      const samples = buildSamples({ durationS, powerW: FTP_W });
      const request = buildRideRequest({ startedAt: `2027-03-20T${time}:00Z`, samples });
      await act(() => rides.saveRide({ id: randomUUID(), ...request }));
    }

    expect(await screen.findByLabelText('Fatigue: 66 ATL')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fitness: 51 CTL')).toBeOnTheScreen();
    expect(screen.getByLabelText('Form: −10 TSB')).toBeOnTheScreen();
    expect((await rider.get(`/users/${rider.id}/form`)).body.items.slice(-2)).toMatchObject([
      { ctl: expect.closeTo(50), atl: expect.closeTo(60) },
      { ctl: expect.closeTo(51.19), atl: expect.closeTo(65.71), tsb: expect.closeTo(-10) },
    ]);
  },
);
