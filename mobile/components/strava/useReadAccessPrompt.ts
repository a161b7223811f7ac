import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '#mobile/components/ui/Button.tsx';
import { useStravaStatus } from '#mobile/lib/hooks/useStrava.ts';

/** What the rider must do before their activities can be read, or null if they can. */
export function useReadAccessPrompt(
  notConnectedMessage: string,
): { message: string; action: ButtonAction } | null {
  const { t } = useTranslation('strava', { keyPrefix: 'problems' });
  const navigation = useNavigation();
  const connection = useStravaStatus().data?.connection;
  const onPress = (): void => navigation.navigate('Strava');

  if (!connection) {
    return { message: notConnectedMessage, action: { label: t('setUpAction'), onPress } };
  }
  if (connection.needsReconnect || !connection.canRead) {
    const message = t(connection.needsReconnect ? 'reconnect' : 'noRead');
    return { message, action: { label: t('reconnectAction'), onPress } };
  }
  return null;
}
