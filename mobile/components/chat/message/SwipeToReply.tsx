import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { SPRINGS } from '#mobile/constants/motion.ts';
import { SPACING } from '#mobile/constants/tokens.ts';

const REPLY_DISTANCE = 56;

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactNode {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(SPACING.lg)
    .failOffsetY([-SPACING.sm, SPACING.sm])
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(clamp(translationX, 0, REPLY_DISTANCE));
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      if (isCompleted && offset.get() === REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
      offset.set(withSpring(0, SPRINGS.movement));
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: offset.get() / REPLY_DISTANCE }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={slideStyle}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon name="arrow-undo" />
        </Animated.View>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -REPLY_DISTANCE,
    width: REPLY_DISTANCE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
