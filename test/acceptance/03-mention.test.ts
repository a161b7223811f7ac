import { screen, waitFor } from '@testing-library/react-native';

import { createChatTeam, listChanges } from '#test/builders/chat.ts';
import { fillField, pressButton } from '#test/support/app/actions.ts';
import { findDeliveryStatus, openChat } from '#test/support/app/chat.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let chatId, sender, reader;
beforeEach(async () => {
  ({ chatId, sender, reader } = await createChatTeam(server));
  await launchSignedIn(server, sender);
  await openChat();
});

async function sendMention() {
  await fillField('Message', 'Your turn @');
  await pressButton('Mention Rae Reader');
  await screen.findByDisplayValue('Your turn @Rae Reader ');
  await pressButton('Send');
  await findDeliveryStatus('Sent');
}

test('the @ list narrows as the user types', async () => {
  await fillField('Message', '@rae');

  expect(await screen.findByRole('button', { name: /^Mention / })).toHaveTextContent(/Rae Reader/);
});

test("the message stores the picked member's id", async () => {
  await sendMention();

  expect(await listChanges(reader, chatId)).toMatchObject([
    { body: 'Your turn @Rae Reader', mentions: [reader.id] },
  ]);
});

test('the mentioned member receives a push, even with the chat muted', async () => {
  await reader.put(`/chats/${chatId}/mute`, { muted: true });

  await sendMention();

  await waitFor(async () =>
    expect(await server.callFake('pushSender', 'listCalls', reader.id)).toMatchObject([
      { data: { kind: 'mention' } },
    ]),
  );
});
