import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Member, type Role, ROLES } from '@bunchline/core/contract/teams.ts';
import { ActionSheet, type SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';
import { useChangeRole, useRemoveMember } from '#mobile/lib/hooks/useTeam.ts';

import { getMemberName } from './memberName.ts';

interface MemberSheetProps {
  /** The sheet is open while there is a member. */
  member: Member | undefined;
  onClose: () => void;
}

/** An admin's actions on one member. */
export function MemberSheet({ member: selectedMember, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation('team');
  const ownUserId = useMembership().userId;
  const roleMutation = useChangeRole();
  const removalMutation = useRemoveMember();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const showError = useErrorToast();

  async function changeRole(member: Member, role: Role): Promise<void> {
    await roleMutation.mutateAsync({ member, role });
    showToast(t(`roleChanged.${role}`, { name: getMemberName(member) }));
  }

  function selectRole(member: Member, role: Role): void {
    if (role === member.role) {
      return;
    }
    if (member.userId === ownUserId) {
      requestConfirmation({
        title: t('stepDown.title'),
        message: t('stepDown.message'),
        confirmLabel: t('stepDown.confirm'),
        isDestructive: true,
        onConfirm: () => changeRole(member, role),
      });
    } else {
      changeRole(member, role).catch(showError);
    }
  }

  function confirmRemoval(member: Member): void {
    const name = getMemberName(member);
    requestConfirmation({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
      onConfirm: async () => {
        await removalMutation.mutateAsync(member);
        showToast(t('remove.done', { name }));
      },
    });
  }

  function listActions(member: Member): SheetAction[] {
    const roleActions = ROLES.map((role) => ({
      label: t(`roles.${role}`),
      description: t(`roleDescriptions.${role}`),
      isSelected: role === member.role,
      onPress: () => selectRole(member, role),
    }));
    const removalAction = {
      label: t('remove.action'),
      isDestructive: true,
      onPress: () => confirmRemoval(member),
    };
    return member.userId === ownUserId ? roleActions : [...roleActions, removalAction];
  }

  return (
    <ActionSheet
      isVisible={selectedMember !== undefined}
      title={selectedMember && getMemberName(selectedMember)}
      actions={selectedMember ? listActions(selectedMember) : []}
      onClose={onClose}
    />
  );
}
