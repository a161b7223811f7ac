import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { useMessageViews } from '#mobile/lib/hooks/useMessages.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';

export function ViewerList({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation('chat');
  const { formatDayAndTime } = useFormatters();
  const getName = useMemberNames();
  const todayMs = useTodayMs();
  const viewsQuery = useMessageViews(messageId);

  if (!viewsQuery.data) {
    return <QueryFallback query={viewsQuery} />;
  }
  if (viewsQuery.data.length === 0) {
    return (
      <EmptyState
        icon="eye-outline"
        title={t('viewers.emptyTitle')}
        message={t('viewers.emptyMessage')}
      />
    );
  }
  return viewsQuery.data.map(({ userId, viewedAt }) => {
    const name = getName(userId);
    const time = formatDayAndTime(viewedAt, todayMs);
    return (
      <ListRow
        key={userId}
        title={name}
        subtitle={time}
        accessibilityLabel={`${name}, ${time}`}
        leading={<Avatar name={name} />}
        hasSeparator={false}
      />
    );
  });
}
