import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { THEMES } from '#mobile/constants/theme.ts';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { ThemeContext } from '#mobile/providers/ThemeProvider.tsx';

import { useZoomGesture } from './useZoomGesture.ts';

export interface ViewedPhoto {
  mediaPath: string;
  uri: string;
  aspectRatio: number;
}

interface PhotoViewerProps extends ViewedPhoto {
  onClose: () => void;
}

/** A full-screen photo, on a dark ground in both schemes. */
export function PhotoViewer({ mediaPath, uri, aspectRatio, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { media } = useAccount();
  const showError = useErrorToast();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width, windowSize.height * aspectRatio);
  const photoSize = { width, height: width / aspectRatio };
  const { gesture, zoomStyle } = useZoomGesture(photoSize, windowSize, onClose);

  function sharePhoto(): void {
    media.sharePhoto(mediaPath).catch((error: unknown) => {
      // The viewer would cover the toast.
      onClose();
      showError(error);
    });
  }

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.root}>
        <GestureDetector gesture={gesture}>
          <View accessible role="img" aria-label={t('photo.label')} style={styles.container}>
            <Animated.View style={[styles.photo, photoSize, zoomStyle]}>
              <Image
                source={{ uri }}
                cachePolicy="none"
                allowDownscaling={false}
                style={photoSize}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <ThemeContext value={THEMES.dark}>
          <View style={[styles.buttons, { top: insets.top + SPACING.sm }]}>
            <IconButton
              icon="close"
              label={t('common:actions.close')}
              variant="glass"
              onPress={onClose}
            />
            <IconButton
              icon="share-outline"
              label={t('photo.share')}
              variant="glass"
              onPress={sharePhoto}
            />
          </View>
        </ThemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: THEMES.dark.colors.background },
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
