import { useTranslation } from 'react-i18next';

import type { NamedUser } from '@bunchline/core/chat/mentions.ts';
import type { SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { useBlockActions, useBlockedIds } from '#mobile/lib/hooks/useModeration.ts';

/** Returns a function that gives the action which blocks a user, or unblocks a blocked one. */
export function useBlockToggle(): (user: NamedUser) => SheetAction {
  const { t } = useTranslation('chat');
  const blockedIds = useBlockedIds();
  const { confirmBlock, unblockUser } = useBlockActions();
  return (user) => {
    const isBlocked = blockedIds.includes(user.userId);
    return {
      label: t(isBlocked ? 'blocks.unblockMember' : 'blocks.blockMember', { name: user.name }),
      icon: 'ban-outline',
      isDestructive: !isBlocked,
      onPress: () => (isBlocked ? unblockUser(user.userId) : confirmBlock(user)),
    };
  };
}
