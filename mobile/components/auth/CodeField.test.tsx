import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeField } from './CodeField.tsx';

it.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123', '12', '12'],
  ['a code pasted with a space', '', '123 456', '123456'],
  ['a pasted email', '', 'Your code is 123456. It works for 10 minutes.', '123456'],
  ['a code pasted after typed digits', '99', '99123456', '123456'],
  ['a seventh digit', '123456', '1234567', '123456'],
])('reads %s', (_description, code, text, expected) => {
  const onChange = jest.fn();
  render(<CodeField label="Code" code={code} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(onChange).toHaveBeenCalledWith(expected);
});
