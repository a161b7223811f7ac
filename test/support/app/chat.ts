import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton } from './actions.ts';

/** Opens a chat from the Chat tab. The team channel has the team's name. */
export async function openChat(name = 'Hill Club') {
  await openTab('Chat');
  await pressButton(new RegExp(`^${name}, `));
  await screen.findByRole('button', { name: 'Chat details' });
}

export async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function openMessageActions(text: string | RegExp) {
  fireEvent(await screen.findByText(text), 'longPress');
}

export async function chooseMessageAction(text: string | RegExp, actionLabel: string) {
  await openMessageActions(text);
  await pressButton(actionLabel);
}

/** Finds the timestamp of an own message: "Sending", "Not sent", "Sent" or "Seen". */
export function findDeliveryStatus(status: string) {
  return screen.findByLabelText(new RegExp(`^[^,]+, ${status}$`));
}
