import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '#mobile/components/ui/Button.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { IS_ANDROID } from '#mobile/constants/tokens.ts';
import { useBluetoothStatus } from '#mobile/lib/hooks/useSensors.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import type { ScanError } from '#mobile/lib/native/bluetooth.ts';

function useOpenSettingsAction(): ButtonAction {
  const { t } = useTranslation();
  const { native, reportError } = useServices();
  return {
    label: t('actions.openSettings'),
    onPress: () => void native.system.openSettings().catch(reportError),
  };
}

/** Says why sensors cannot connect and what to do about it. Renders nothing while they can. */
export function BluetoothNotice(): ReactNode {
  const { t } = useTranslation('sensors', { keyPrefix: 'bluetooth' });
  const openSettingsAction = useOpenSettingsAction();
  const status = useBluetoothStatus();
  if (status === 'ready' || status === 'unknown') {
    return null;
  }
  const permissionName = t(IS_ANDROID ? 'permissionNames.android' : 'permissionNames.ios');
  return (
    <Notice
      tone="warning"
      icon="bluetooth"
      title={t(`${status}.title`)}
      message={t(`${status}.message`, { permissionName })}
      action={status === 'denied' ? openSettingsAction : undefined}
    />
  );
}

interface ScanErrorNoticeProps {
  error: ScanError;
  onRetry: () => void;
}

export function ScanErrorNotice({ error, onRetry }: ScanErrorNoticeProps): ReactNode {
  const { t } = useTranslation(['sensors', 'common']);
  const openSettingsAction = useOpenSettingsAction();
  const retryAction = { label: t('common:actions.retry'), onPress: onRetry };
  return (
    <Notice
      tone="warning"
      title={t(`scanErrors.${error}.title`)}
      message={t(`scanErrors.${error}.message`)}
      action={error === 'locationRequired' ? openSettingsAction : retryAction}
    />
  );
}
