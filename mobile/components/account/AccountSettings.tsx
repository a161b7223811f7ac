import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useSignOut } from '#mobile/lib/hooks/useSignOut.ts';

import { ExportDataRow } from './ExportDataRow.tsx';
import { OperatorLinkGroup } from './OperatorLinks.tsx';

/** The settings that need no team. */
export function AccountSettings(): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  const { confirmSignOut, confirmSignOutOtherDevices } = useSignOut();

  return (
    <>
      <ListGroup title={t('title')}>
        <ListRow icon="mail-outline" title={t('email')} subtitle={email} />
        <ListRow
          icon="phone-portrait-outline"
          title={t('auth:signOutOthers.action')}
          accessory="none"
          onPress={confirmSignOutOtherDevices}
        />
        <ListRow
          icon="log-out-outline"
          title={t('auth:signOut.action')}
          isDestructive
          onPress={confirmSignOut}
        />
      </ListGroup>
      <ListGroup title={t('dataTitle')}>
        <ExportDataRow />
        <ListRow
          icon="trash-outline"
          title={t('deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <OperatorLinkGroup />
    </>
  );
}
