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
import { ThemeContext } from '#mobile/providers/ThemeProvider.tsx';

import { useZoomGesture } from './useZoomGesture.ts';

interface PhotoViewerProps {
  uri: string;
  aspectRatio: number;
  onClose: () => void;
}

/** A full-screen photo, on a dark ground in both schemes. */
export function PhotoViewer({ uri, aspectRatio, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width, windowSize.height * aspectRatio);
  const photoSize = { width, height: width / aspectRatio };
  const { gesture, zoomStyle } = useZoomGesture(photoSize, windowSize, onClose);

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
          <IconButton
            icon="close"
            label={t('common:actions.close')}
            variant="glass"
            onPress={onClose}
            style={[styles.close, { top: insets.top + SPACING.sm }]}
          />
        </ThemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: THEMES.dark.colors.background },
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { pointerEvents: 'none' },
  close: { position: 'absolute', right: GUTTER },
});
