import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reaction } from '@bunchline/core/contract/messages.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';

interface ReactionListProps {
  reactions: Reaction[];
  onRemoveOwn: () => void;
}

export function ReactionList({ reactions, onRemoveOwn }: ReactionListProps): ReactNode {
  const { t } = useTranslation('chat');
  const account = useAccount();
  const getName = useMemberNames();
  return reactions.map(({ userId, emoji }) => {
    const isOwn = userId === account.userId;
    return (
      <ListRow
        key={userId}
        title={isOwn ? t('you') : getName(userId)}
        subtitle={isOwn ? t('reactions.remove') : undefined}
        leading={<Avatar name={getName(userId)} />}
        trailing={<Text variant="title">{emoji}</Text>}
        accessory="none"
        hasSeparator={false}
        onPress={isOwn ? onRemoveOwn : undefined}
      />
    );
  });
}
