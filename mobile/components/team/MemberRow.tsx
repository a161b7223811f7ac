import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@bunchline/core/contract/teams.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

import { RolePill } from './RolePill.tsx';

interface MemberRowProps {
  member: Member;
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation('team');
  const { userId } = useMembership();
  const { formatMonth, formatPower } = useFormatters();
  const name = getMemberName(member);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={member.userId === userId ? t('ownName', { name }) : name}
      subtitle={
        member.ftpW
          ? t('ftp', { power: formatPower(member.ftpW).text })
          : t('joined', { date: formatMonth(member.joinedAt) })
      }
      trailing={member.role !== 'rider' && <RolePill role={member.role} />}
      onPress={onPress}
    />
  );
}
