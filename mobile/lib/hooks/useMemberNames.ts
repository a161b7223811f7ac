import { useTranslation } from 'react-i18next';

import type { NamedUser } from '@bunchline/core/chat/mentions.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

import { useMembers } from './useTeam.ts';

/** Returns a lookup of display names. Names are empty until the team's members have loaded. */
export function useMemberNames(): (userId: string) => string {
  const { t } = useTranslation('chat');
  const members = useMembers().data;
  return (userId) => {
    if (!members) {
      return '';
    }
    const member = members.find((candidate) => candidate.userId === userId);
    return member ? getMemberName(member) : t('formerMember');
  };
}

/** The users with these ids, sorted by name. */
export function useNamedUsers(userIds: string[]): NamedUser[] {
  const getName = useMemberNames();
  return userIds
    .map((userId) => ({ userId, name: getName(userId) }))
    .sort((first, second) => first.name.localeCompare(second.name));
}
