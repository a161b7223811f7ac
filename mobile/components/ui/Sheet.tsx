import { memo, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, SPRINGS } from '#mobile/constants/motion.ts';
import { GUTTER, IS_ANDROID, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
/** The sheet floats on iOS and is docked on Android. */
const PANEL_MARGIN = IS_ANDROID ? 0 : 10;

export interface SheetProps {
  isVisible: boolean;
  /** The user asked to close the sheet: by button, drag, a tap outside or Android's back action. */
  onClose: () => void;
  /**
   * The sheet has left the screen. iOS cannot present another sheet, a picker or the share sheet
   * before then.
   */
  onDismissed?: () => void;
  title?: string;
  subtitle?: string;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list with its own scrolling and height. */
  isScrollable?: boolean;
  /** False for `ListRow`s, which reach the edges. */
  isPadded?: boolean;
  children?: ReactNode;
}

/** Keeps its last children while frozen, so that a closing sheet outlives its owner's selection. */
const Freezable = memo(
  function Freezable({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="headline" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </View>
  );
}

function SheetPanel({
  isVisible,
  onClose,
  onDismissed,
  title,
  subtitle,
  footer,
  isScrollable = true,
  isPadded = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openFraction.set(
      isVisible
        ? withTiming(1, { duration: DURATIONS_MS.enter, easing: Easing.out(Easing.cubic) })
        : withTiming(0, { duration: DURATIONS_MS.exit, easing: Easing.linear }),
    );
  }, [isVisible, openFraction]);

  // Modal's onDismiss is iOS only, but on every platform Modal unmounts its content once dismissed.
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => () => notifyDismissed(), []);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // Also after a close request, because the owner may refuse it to protect typed text.
      dragOffset.set(withSpring(0, SPRINGS.movement));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));
  const safeAreaStyle = {
    marginTop: insets.top + SPACING.xl,
    paddingBottom: Math.max(insets.bottom - PANEL_MARGIN, SPACING.md),
  };
  const contentStyle = isPadded && styles.paddedContent;

  return (
    <GestureHandlerRootView style={[styles.root, !isVisible && styles.inert]}>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          aria-hidden={title !== undefined}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
        <Animated.View
          aria-hidden={!isVisible}
          onAccessibilityEscape={onClose}
          style={[styles.panel, safeAreaStyle, slideStyle]}
        >
          <Freezable isFrozen={!isVisible}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                {title !== undefined && (
                  <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
                )}
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={contentStyle}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fixedContent, contentStyle]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Freezable>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

/** A modal bottom sheet as tall as its content. Keep it mounted and toggle `isVisible`. */
export function Sheet(props: SheetProps): ReactNode {
  const { isVisible, onClose } = props;
  // Stays true during the closing animation.
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }

  const isClosing = isPresented && !isVisible;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setIsPresented(false), DURATIONS_MS.exit);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: PANEL_MARGIN,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    marginBottom: PANEL_MARGIN,
    overflow: 'hidden',
    borderRadius: IS_ANDROID ? 0 : RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceContainer,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
  fixedContent: { flexShrink: 1 },
  paddedContent: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
}));
