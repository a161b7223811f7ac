import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS } from '#mobile/constants/motion.ts';
import { GUTTER, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { playHaptic } from './haptics.ts';
import { Icon } from './Icon.tsx';
import { STATUS_ICONS } from './Notice.tsx';
import { Text } from './Text.tsx';

const DISPLAY_DURATIONS_MS = { success: 2500, info: 4000, error: 6000 };

interface Toast {
  message: string;
  tone: keyof typeof DISPLAY_DURATIONS_MS;
}

interface ToastControls {
  /** Replaces the current toast. The tone defaults to "success". */
  showToast: (message: string, tone?: Toast['tone']) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return controls;
}

/** Shows toasts below the header, where neither the keyboard nor the tab bar covers them. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone !== 'info') {
      playHaptic(toast.tone);
    }
    const timer = setTimeout(() => setToast(null), DISPLAY_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const controls: ToastControls = {
    showToast: (message, tone = 'success') => setToast({ message, tone }),
  };

  return (
    <ToastContext value={controls}>
      {children}
      <View style={[styles.viewport, { top: insets.top + SIZES.header }]}>
        {toast && (
          <Animated.View
            key={toast.message}
            entering={FadeInUp.duration(DURATIONS_MS.enter)}
            exiting={FadeOutUp.duration(DURATIONS_MS.exit)}
            style={[styles.toast, toast.tone === 'error' && styles.errorToast]}
          >
            <Icon name={STATUS_ICONS[toast.tone]} color="onPrimary" />
            <Text variant="label" color="onPrimary" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  viewport: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.secondary,
    boxShadow: shadows.floating,
  },
  errorToast: { backgroundColor: colors.error },
  message: { flexShrink: 1 },
}));
