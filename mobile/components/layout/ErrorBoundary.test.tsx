import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary.tsx';

const error = new Error('Render failed');
const onError = jest.fn();
const Content = jest.fn();

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Content.mockImplementation(() => {
    throw error;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
});

test('a rendering error is reported', () => {
  expect(onError).toHaveBeenCalledWith(error);
});

test('retrying renders the screens again', () => {
  Content.mockReturnValue(<Text>Home</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
