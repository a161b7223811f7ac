import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Phone } from './phone.tsx';

/** Waits for an enabled control with this role and accessible name, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string | RegExp) {
  return pressControl('tab', name);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the system's confirmation dialog, presses one of its buttons and returns its texts. */
export function pressDialogButton(phone: Phone, label: string) {
  return waitFor(() => phone.native.dialogs.pressButton(label));
}
