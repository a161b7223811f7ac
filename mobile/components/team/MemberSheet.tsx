import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasRole, type Member, type Role, ROLES } from '@bunchline/core/contract/teams.ts';
import { ActionSheet, type SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useOpenDirectChat } from '#mobile/lib/hooks/useChats.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';
import { useChangeRole, useRemoveMember } from '#mobile/lib/hooks/useTeam.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

const ROLE_ICONS = {
  rider: 'bicycle-outline',
  coach: 'clipboard-outline',
  admin: 'key-outline',
} as const;

interface MemberSheetProps {
  /** The sheet is open while there is a member. */
  member: Member | undefined;
  onClose: () => void;
}

/** Returns a function that lists an admin's actions on a member. */
function useAdminActions(): (member: Member) => SheetAction[] {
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

  return (member) => {
    const roleActions = ROLES.map((role, index) => ({
      groupTitle: index === 0 ? t('roleTitle') : undefined,
      label: t(`roles.${role}`),
      description: t(`roleDescriptions.${role}`),
      icon: ROLE_ICONS[role],
      isSelected: role === member.role,
      onPress: () => selectRole(member, role),
    }));
    const removalAction: SheetAction = {
      icon: 'person-remove-outline',
      label: t('remove.action'),
      isDestructive: true,
      onPress: () => confirmRemoval(member),
    };
    return member.userId === ownUserId ? roleActions : [...roleActions, removalAction];
  };
}

export function MemberSheet({ member: selectedMember, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation(['chat', 'scoring', 'performance']);
  const navigation = useNavigation();
  const { userId: ownUserId, role } = useMembership();
  const openDirectChat = useOpenDirectChat();
  const listAdminActions = useAdminActions();

  function listActions(member: Member): SheetAction[] {
    const { userId } = member;
    const messageAction: SheetAction = {
      label: t('details.sendMessage'),
      icon: 'chatbubble-outline',
      onPress: () => openDirectChat(userId),
    };
    const badgesAction: SheetAction = {
      label: t('scoring:badges.memberAction'),
      icon: 'ribbon-outline',
      onPress: () => navigation.navigate('Badges', { userId }),
    };
    const performanceAction: SheetAction = {
      label: t('performance:title'),
      icon: 'pulse-outline',
      onPress: () => navigation.navigate('Performance', { userId }),
    };
    return [
      ...(userId === ownUserId ? [] : [messageAction]),
      badgesAction,
      ...(hasRole(role, 'coach') ? [performanceAction] : []),
      ...(hasRole(role, 'admin') ? listAdminActions(member) : []),
    ];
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
