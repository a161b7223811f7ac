import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#mobile/components/ui/Button.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';

interface PermissionSheetProps {
  permission: 'microphone' | 'photos';
  isVisible: boolean;
  onClose: () => void;
}

/** Explains a denied permission and offers the system's settings. */
export function PermissionSheet({
  permission,
  isVisible,
  onClose,
}: PermissionSheetProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { system } = useServices().native;
  const showError = useErrorToast();

  function openSettings(): void {
    onClose();
    system.openSettings().catch(showError);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`permissions.${permission}.title`)}
      footer={<Button label={t('common:actions.openSettings')} onPress={openSettings} />}
    >
      <Text color="onSurfaceVariant">{t(`permissions.${permission}.message`)}</Text>
    </Sheet>
  );
}
