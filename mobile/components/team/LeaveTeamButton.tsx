import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#mobile/components/ui/Button.tsx';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';
import { useRemoveMember } from '#mobile/lib/hooks/useTeam.ts';

interface LeaveTeamButtonProps {
  teamName: string;
  memberCount: number;
}

export function LeaveTeamButton({ teamName, memberCount }: LeaveTeamButtonProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'leave' });
  const membership = useMembership();
  const removalMutation = useRemoveMember();
  const requestConfirmation = useConfirmation();

  function confirmLeaving(): void {
    requestConfirmation({
      title: t('title', { teamName }),
      message: t(memberCount === 1 ? 'lastMemberMessage' : 'message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
      onConfirm: () => removalMutation.mutateAsync(membership),
    });
  }

  return (
    <Button
      label={t('action')}
      variant="destructive"
      isLoading={removalMutation.isPending}
      onPress={confirmLeaving}
    />
  );
}
