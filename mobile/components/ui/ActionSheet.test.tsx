import '#mobile/lib/i18n/index.ts';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet } from './ActionSheet.tsx';

function MemberSheet({ onRemove }) {
  const [memberName, setMemberName] = useState('Ada');
  return (
    <ActionSheet
      isVisible={memberName !== undefined}
      title={memberName}
      onClose={() => setMemberName(undefined)}
      actions={[{ label: 'Remove', onPress: onRemove }]}
    />
  );
}

it('runs the chosen action only after the sheet has left the screen', async () => {
  const onRemove = jest.fn();
  render(<MemberSheet onRemove={onRemove} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(onRemove).not.toHaveBeenCalled();
  await waitFor(() => expect(onRemove).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('Remove', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('runs no action when it is closed', async () => {
  const onRemove = jest.fn();
  render(<MemberSheet onRemove={onRemove} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  await waitFor(() => expect(screen.toJSON()).toBeNull());
  expect(onRemove).not.toHaveBeenCalled();
});

it('keeps its content while it closes', async () => {
  render(<MemberSheet onRemove={jest.fn()} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(screen.getByText('Ada', { includeHiddenElements: true })).toBeOnTheScreen();
});
