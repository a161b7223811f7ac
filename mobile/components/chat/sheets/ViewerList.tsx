import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '@bunchline/core/contract/messages.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMemberNames, useNamedUsers } from '#mobile/lib/hooks/useMemberNames.ts';
import { useMessageViews } from '#mobile/lib/hooks/useMessages.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';

interface ViewerListProps {
  message: Message;
  memberIds: string[];
}

/** Who has viewed a message and when, then the chat's members who have not. */
export function ViewerList({ message, memberIds }: ViewerListProps): ReactNode {
  const { t } = useTranslation('chat');
  const { formatDayAndTime } = useFormatters();
  const getName = useMemberNames();
  const todayMs = useTodayMs();
  const viewsQuery = useMessageViews(message.id);
  const recipients = useNamedUsers(memberIds.filter((memberId) => memberId !== message.senderId));

  const views = viewsQuery.data;
  if (!views) {
    return <QueryFallback query={viewsQuery} />;
  }
  const viewerIds = new Set(views.map((view) => view.userId));
  const nonViewers = recipients.filter(({ userId }) => !viewerIds.has(userId));

  return (
    <>
      {views.length === 0 ? (
        <Text color="onSurfaceVariant">{t('viewers.empty')}</Text>
      ) : (
        <ListGroup
          title={t('viewers.seenCount', {
            seenCount: views.length,
            totalCount: views.length + nonViewers.length,
          })}
        >
          {views.map(({ userId, viewedAt }) => {
            const name = getName(userId);
            const time = formatDayAndTime(viewedAt, todayMs);
            return (
              <ListRow
                key={userId}
                title={name}
                subtitle={time}
                accessibilityLabel={`${name}, ${time}`}
                leading={<Avatar name={name} />}
              />
            );
          })}
        </ListGroup>
      )}
      {nonViewers.length > 0 && (
        <ListGroup title={t('viewers.notSeen')}>
          {nonViewers.map(({ userId, name }) => (
            <ListRow key={userId} title={name} leading={<Avatar name={name} />} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
