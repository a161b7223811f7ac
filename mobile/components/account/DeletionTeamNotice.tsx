import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';
import { useMembers } from '#mobile/lib/hooks/useTeam.ts';

/** Tells the last admin or the last member what deleting their account means for the team. */
export function DeletionTeamNotice(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const navigation = useNavigation();
  const { userId } = useMembership();
  const otherMembers = useMembers().data?.filter((member) => member.userId !== userId);

  if (!otherMembers || otherMembers.some(({ role }) => role === 'admin')) {
    return null;
  }
  if (otherMembers.length === 0) {
    return <Notice tone="warning" message={t('lastMember')} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('lastAdmin')}
      action={{ label: t('openTeam'), onPress: () => navigation.navigate('Team') }}
    />
  );
}
