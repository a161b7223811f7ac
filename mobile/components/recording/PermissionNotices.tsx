import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useLocationRequests } from '#mobile/lib/hooks/useLocationRequests.ts';
import {
  useHasBatteryOptimization,
  useLocationAccess,
} from '#mobile/lib/hooks/useRideReadiness.ts';
import type { en } from '#mobile/locales/en/index.ts';

interface PermissionNoticeProps {
  name: keyof typeof en.recording.permissionNotices;
  onPress: () => Promise<void>;
}

function PermissionNotice({ name, onPress }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation('recording');
  const showError = useErrorToast();
  return (
    <Notice
      tone={name === 'undetermined' ? 'info' : 'warning'}
      title={t(`permissionNotices.${name}.title`)}
      message={t(`permissionNotices.${name}.message`)}
      action={{
        label: t(`permissionNotices.${name}.action`),
        onPress: () => void onPress().catch(showError),
      }}
    />
  );
}

export function LocationAccessNotice(): ReactNode {
  const { openSettings } = useAccount().native.system;
  const { requestMissingAccess, upgradeToAlways } = useLocationRequests();
  const access = useLocationAccess();
  switch (access) {
    case null:
    case 'always':
      return null;
    case 'undetermined':
      return <PermissionNotice name={access} onPress={requestMissingAccess} />;
    case 'whileInUse':
      return <PermissionNotice name={access} onPress={upgradeToAlways} />;
    default:
      return <PermissionNotice name={access} onPress={openSettings} />;
  }
}

export function BatteryOptimizationNotice(): ReactNode {
  const { openBatteryOptimizationSettings } = useAccount().native.notifications;
  const isOptimized = useHasBatteryOptimization();
  return (
    isOptimized && (
      <PermissionNotice name="batteryOptimization" onPress={openBatteryOptimizationSettings} />
    )
  );
}
