import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findRsvpStatus, RSVP_STATUSES, type TeamEvent } from '@bunchline/core/contract/events.ts';
import { groupBy } from '@bunchline/core/groupBy.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { useNamedUsers } from '#mobile/lib/hooks/useMemberNames.ts';
import { useMembers } from '#mobile/lib/hooks/useTeam.ts';

const GROUPS = [...RSVP_STATUSES, 'unanswered'] as const;

/** The team's members, grouped by their answer. */
export function RsvpList({ event }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'rsvp.groups' });
  const membersQuery = useMembers();
  const members = useNamedUsers(membersQuery.data?.map(({ userId }) => userId) ?? []);
  if (!membersQuery.data) {
    return <QueryFallback query={membersQuery} />;
  }

  const membersByGroup = groupBy(
    members,
    ({ userId }) => findRsvpStatus(event, userId) ?? 'unanswered',
  );
  return GROUPS.map((group) => {
    const groupMembers = membersByGroup.get(group);
    return (
      groupMembers && (
        <ListGroup key={group} title={t(group, { memberCount: groupMembers.length })}>
          {groupMembers.map(({ userId, name }) => (
            <ListRow key={userId} title={name} leading={<Avatar name={name} />} />
          ))}
        </ListGroup>
      )
    );
  });
}
