import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Button } from '@bunchline/mobile/components/ui/Button.tsx';
import { Text } from '@bunchline/mobile/components/ui/Text.tsx';
import { SPACING } from '@bunchline/mobile/constants/tokens.ts';
import { createThemedStyles } from '@bunchline/mobile/lib/hooks/useTheme.ts';

import { OverlayCard } from './OverlayCard.tsx';

/** A handle in the right gutter of every screen, which opens the development controls. */
export function DevMenu({
  children,
}: {
  children: (closeMenu: () => void) => ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Development menu"
        hitSlop={{ left: SPACING.sm }}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="caption" color="onAccent" align="center">
          {'D\nE\nV'}
        </Text>
      </Pressable>
      {isOpen && (
        <OverlayCard onClose={closeMenu}>
          {children(closeMenu)}
          <Button label="Close" variant="neutral" onPress={closeMenu} />
        </OverlayCard>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: SPACING.sm,
    borderBottomLeftRadius: SPACING.sm,
    backgroundColor: colors.accent,
  },
}));
