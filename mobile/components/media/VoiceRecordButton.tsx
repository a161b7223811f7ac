import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SIZES } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import type { MediaDraft } from '#mobile/lib/services/media/mediaFiles.ts';

import { PermissionSheet } from './PermissionSheet.tsx';
import { RecordingBar } from './RecordingBar.tsx';
import { useVoiceRecording } from './useVoiceRecording.ts';

const CANCEL_DISTANCE = 110;
/** Larger than a screen, so that a finger that drifts off the button still holds it. */
const PRESS_RETENTION_OFFSET = 2000;

interface VoiceRecordButtonProps {
  /** If it rejects, the rider sees the error. */
  onRecorded: (draft: MediaDraft) => unknown;
}

/**
 * Hold to record, release to send, slide left to cancel. A screen reader activates it once to start
 * and again to send. It must be the last child of the composer's row, which it covers while recording.
 */
export function VoiceRecordButton({ onRecorded }: VoiceRecordButtonProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const slideProgress = useSharedValue(0);
  const touchRef = useRef<{ startX: number; isCancelled: boolean } | null>(null);
  const { recorder, startRecording, sendRecording, cancelRecording } = useVoiceRecording(
    onRecorded,
    () => setIsPermissionDenied(true),
  );
  const isIdle = useStore(recorder.store, (state) => state.status === 'idle');

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    touchRef.current = { startX: nativeEvent.pageX, isCancelled: false };
    if (isIdle) {
      slideProgress.set(0);
      setIsHeld(true);
      startRecording();
    }
  }

  function handlePressMove({ nativeEvent }: GestureResponderEvent): void {
    const touch = touchRef.current;
    if (!touch || touch.isCancelled) {
      return;
    }
    const progress = Math.max(0, touch.startX - nativeEvent.pageX) / CANCEL_DISTANCE;
    slideProgress.set(progress);
    if (progress >= 1) {
      touch.isCancelled = true;
      cancelRecording();
    }
  }

  const toggleRecording = isIdle ? startRecording : sendRecording;

  // A touch that the system takes away ends without this event, so nothing is sent by accident.
  function handlePress(): void {
    const touch = touchRef.current;
    touchRef.current = null;
    if (!touch) {
      toggleRecording();
    } else if (!touch.isCancelled) {
      sendRecording();
    }
  }

  return (
    <>
      {!isIdle && (
        <RecordingBar
          recorder={recorder}
          isHeld={isHeld}
          slideProgress={slideProgress}
          onDiscard={cancelRecording}
        />
      )}
      <Touchable
        aria-label={t(isIdle ? 'recorder.record' : 'recorder.send')}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={handlePressIn}
        onPressMove={handlePressMove}
        onPressOut={() => setIsHeld(false)}
        onPress={handlePress}
        onAccessibilityTap={toggleRecording}
        style={[styles.button, isHeld && !isIdle && styles.held]}
      >
        <Icon name={isIdle || isHeld ? 'mic' : 'arrow-up'} color="onPrimary" />
      </Touchable>
      <PermissionSheet
        permission="microphone"
        isVisible={isPermissionDenied}
        onClose={() => setIsPermissionDenied(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
  held: { boxShadow: `0 0 0 6px ${colors.primaryContainer}` },
}));
