import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';

import { Card } from '@bunchline/mobile/components/ui/Card.tsx';
import { SPACING } from '@bunchline/mobile/constants/tokens.ts';
import { createThemedStyles } from '@bunchline/mobile/lib/hooks/useTheme.ts';

interface OverlayCardProps {
  onClose: () => void;
  children: ReactNode;
}

export function OverlayCard({ onClose, children }: OverlayCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal transparent onRequestClose={onClose}>
      <ScrollView contentContainerStyle={styles.backdrop}>
        <Card>{children}</Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
}));
