import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useMembers } from '#mobile/lib/hooks/useTeam.ts';

/** Leads the only member of a team, who is its admin, to the invite code. */
export function InviteNotice(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'invite' });
  const navigation = useNavigation();
  const memberCount = useMembers().data?.length;
  return (
    memberCount === 1 && (
      <Notice
        icon="person-add-outline"
        message={t('message')}
        action={{ label: t('action'), onPress: () => navigation.navigate('Team') }}
      />
    )
  );
}
