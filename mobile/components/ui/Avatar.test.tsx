import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar.tsx';

it.each([
  ['Ada', 'A'],
  ['mathieu van der poel', 'MP'],
  ['E\u0301lise  Øst', 'ÉØ'],
  ['Sam (coach) 🚴', 'SC'],
  ['🚴', '🚴'],
])('abbreviates %j as %s', (name, initials) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
