import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button.tsx';

function pressButton(props) {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onPress;
}

it('calls onPress without the touch event', () => {
  expect(pressButton({})).toHaveBeenCalledWith();
});

it.each(['isDisabled', 'isLoading'])('ignores a press while %s', (propName) => {
  expect(pressButton({ [propName]: true })).not.toHaveBeenCalled();
});
