import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '#mobile/components/ui/Button.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useVisibility } from '#mobile/lib/hooks/useGroupRide.ts';
import { getRouteDistanceM } from '#mobile/lib/services/groupRide/groupRideState.ts';

const MESSAGES = [
  { name: 'puncture', icon: 'build' },
  { name: 'wait', icon: 'hand-left' },
  { name: 'goOn', icon: 'arrow-forward' },
] as const;

type MessageName = (typeof MESSAGES)[number]['name'];

/** Posts a fixed message to the team channel, with controls that can be hit while riding. */
export function TellTeamButton(): ReactNode {
  const { t } = useTranslation('groupRide', { keyPrefix: 'tellTeam' });
  const { chat, recording, socket } = useAccount();
  const { formatDistance } = useFormatters();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const visibility = useVisibility();
  const [isOpen, setIsOpen] = useState(false);

  function createBody(name: MessageName): string {
    const message = t(`messages.${name}`);
    const distanceM = getRouteDistanceM(recording.store.getState());
    // A distance along a known route is a position.
    return distanceM === null || visibility !== 'visible'
      ? message
      : t('messageOnRoute', { message, distance: formatDistance(distanceM).text });
  }

  async function postMessage(name: MessageName): Promise<void> {
    setIsOpen(false);
    const channel = Object.values(chat.replica.chats.getState()).find(
      ({ kind }) => kind === 'team',
    );
    if (!channel) {
      showToast(t('noChannel'), 'error');
      return;
    }
    await chat.sendMessage({ chatId: channel.id, body: createBody(name), mentions: [] });
    if (socket.connected) {
      showToast(t('sent'), 'success');
    } else {
      showToast(t('queued'), 'info');
    }
  }

  return (
    <>
      <Button label={t('label')} icon="megaphone" size="ride" onPress={() => setIsOpen(true)} />
      <Sheet
        title={t('title')}
        subtitle={t('subtitle')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.messages}>
          {MESSAGES.map(({ name, icon }) => (
            <Button
              key={name}
              label={t(`messages.${name}`)}
              icon={icon}
              variant="secondary"
              size="ride"
              onPress={() => void postMessage(name).catch(showError)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ messages: { gap: SPACING.md } });
