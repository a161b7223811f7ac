import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useNamedUsers } from '#mobile/lib/hooks/useMemberNames.ts';
import { useBlockActions, useBlockedIds } from '#mobile/lib/hooks/useModeration.ts';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const blockedUsers = useNamedUsers(useBlockedIds());
  const { unblockUser } = useBlockActions();
  return (
    <Screen header={<Header title={t('blocks.title')} />}>
      {blockedUsers.length === 0 ? (
        <EmptyState
          icon="ban-outline"
          title={t('blocks.emptyTitle')}
          message={t('blocks.emptyMessage')}
        />
      ) : (
        <ListGroup footer={t('blocks.hint')}>
          {blockedUsers.map(({ userId, name }) => (
            <ListRow
              key={userId}
              title={name}
              leading={<Avatar name={name} />}
              trailing={
                <Button
                  label={t('blocks.unblock')}
                  accessibilityLabel={t('blocks.unblockMember', { name })}
                  variant="secondary"
                  size="small"
                  onPress={() => unblockUser(userId)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
