import { Alert } from 'react-native';

import { dialogAdapter } from './dialogs.ts';

const confirmation = { title: 'Discard?', confirmLabel: 'Discard', cancelLabel: 'Keep' };

test.each([
  { label: 'Discard', expected: true },
  { label: 'Keep', expected: false },
])('pressing $label resolves with $expected', async ({ label, expected }) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.text === label).onPress(),
    );

  expect(await dialogAdapter.requestConfirmation(confirmation)).toBe(expected);
});

test('dismissing the dialog cancels', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await dialogAdapter.requestConfirmation(confirmation)).toBe(false);
});
