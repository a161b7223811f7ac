import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditRoute, type RouteSummary } from '@bunchline/core/contract/routes.ts';
import { MenuButton } from '#mobile/components/ui/MenuButton.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';

import { RenameRouteSheet } from './RenameRouteSheet.tsx';

interface RouteMenuProps {
  route: RouteSummary;
  variant: 'plain' | 'neutral';
  onDeleted?: () => void;
}

/** The button for renaming and deleting. Only a member who may do so sees it. */
export function RouteMenu({ route, variant, onDeleted }: RouteMenuProps): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const { routes } = useAccount();
  const membership = useMembership();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const [isRenaming, setIsRenaming] = useState(false);

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
      async onConfirm() {
        await routes.changeRoute({ type: 'delete', routeId: route.id, name: route.name });
        onDeleted?.();
        showToast(t('detail.deleted'));
      },
    });
  }

  return (
    canEditRoute(membership, route.ownerId) && (
      <>
        <MenuButton
          variant={variant}
          label={t('detail.menu', { name: route.name })}
          title={route.name}
          actions={[
            {
              label: t('detail.rename'),
              icon: 'create-outline',
              onPress: () => setIsRenaming(true),
            },
            {
              label: t('detail.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
        <RenameRouteSheet
          route={route}
          isVisible={isRenaming}
          onClose={() => setIsRenaming(false)}
        />
      </>
    )
  );
}
