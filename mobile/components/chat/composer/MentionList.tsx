import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';

import type { NamedUser } from '@bunchline/core/chat/mentions.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';

/** Leaves room for the header, the input and the keyboard on a small phone. */
const MAX_WINDOW_FRACTION = 0.22;

interface MentionListProps {
  users: NamedUser[];
  onPick: (user: NamedUser) => void;
}

export function MentionList({ users, onPick }: MentionListProps): ReactNode {
  const { t } = useTranslation('chat');
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <Card isPadded={false}>
      <FlatList
        data={users}
        keyExtractor={(user) => user.userId}
        keyboardShouldPersistTaps="always"
        style={{ maxHeight }}
        renderItem={({ item, index }) => (
          <ListRow
            title={item.name}
            accessibilityLabel={t('composer.mention', { name: item.name })}
            leading={<Avatar name={item.name} size="xs" />}
            accessory="none"
            hasSeparator={index < users.length - 1}
            onPress={() => onPick(item)}
          />
        )}
      />
    </Card>
  );
}
