import { screen } from '@testing-library/react-native';

import { createTeam } from '#test/builders/teams.ts';
import { pressButton } from '#test/support/app/actions.ts';
import { findDeliveryStatus, openChat, sendText } from '#test/support/app/chat.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

describe('a tap on the microphone while its permission is denied', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchSignedIn(server, (await createTeam(server)).admin);
    phone.native.audio.permission = 'denied';
    await openChat();
    await pressButton('Record a voice message');
    await screen.findByRole('heading', { name: 'Microphone access is off' });
  });

  test('shows an explanation and starts no recording', () => {
    expect(screen.getByText(/allow Bunchline to use the microphone/)).toBeOnTheScreen();
    expect(phone.native.audio.recordingCount).toBe(0);
  });

  test("offers the system's settings", async () => {
    await pressButton('Open Settings');

    expect(phone.native.system.settingsOpenCount).toBe(1);
  });

  test('leaves the rest of the chat working', async () => {
    await pressButton('Close');
    await sendText('Typing it instead');

    expect(await findDeliveryStatus('Sent')).toBeOnTheScreen();
  });
});
