import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '#mobile/components/ui/CountBadge.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

/** Longer than the list's own scroll to a new message, during which the button would flash. */
const APPEARANCE_DELAY_MS = 500;

interface JumpButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpButton({ unreadCount, onPress }: JumpButtonProps): ReactNode {
  const { t } = useTranslation('chat');
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <View style={styles.button}>
        <IconButton
          icon="chevron-down"
          label={t('thread.jumpToLatest')}
          variant="glass"
          onPress={onPress}
        />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md, alignItems: 'center' },
  badge: { position: 'absolute', top: -SPACING.md, pointerEvents: 'none' },
});
