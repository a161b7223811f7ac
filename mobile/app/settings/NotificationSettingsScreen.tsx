import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useNotificationPermission } from '#mobile/lib/hooks/useNotificationPermission.ts';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { native, profile } = useAccount();
  const showError = useErrorToast();
  const { email, mentionEmails } = useCurrentUser();
  const hasPermission = useNotificationPermission();

  function openSystemSettings(): void {
    native.system.openSettings().catch(showError);
  }

  function toggleMentionEmails(): void {
    profile.updateProfile({ mentionEmails: !mentionEmails }).catch(showError);
  }

  return (
    <Screen header={<Header title={t('title')} />}>
      {hasPermission === false && (
        <Notice
          tone="warning"
          title={t('denied.title')}
          message={t('denied.message')}
          action={{ label: t('common:actions.openSettings'), onPress: openSystemSettings }}
        />
      )}
      <ListGroup title={t('phone.title')} footer={t('phone.footer')}>
        <ListRow
          icon={hasPermission === false ? 'notifications-off-outline' : 'notifications-outline'}
          title={t('phone.permission')}
          value={
            hasPermission === undefined ? undefined : t(hasPermission ? 'phone.on' : 'phone.off')
          }
          onPress={openSystemSettings}
        />
      </ListGroup>
      <ListGroup title={t('email.title')} footer={t('email.footer', { email })}>
        <ListRow
          icon="mail-outline"
          title={t('email.mentions')}
          accessory="switch"
          isChecked={mentionEmails}
          onPress={toggleMentionEmails}
        />
      </ListGroup>
    </Screen>
  );
}
