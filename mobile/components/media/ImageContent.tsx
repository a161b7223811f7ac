import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { ProgressBar } from '#mobile/components/ui/ProgressBar.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useImageUri } from '#mobile/lib/hooks/useImageUri.ts';
import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { PhotoViewer, type ViewedPhoto } from './PhotoViewer.tsx';

export const MAX_PHOTO_WIDTH = 272;
/** A taller or wider photo is cropped in the bubble. */
const ASPECT_RATIO_RANGE = { min: 0.75, max: 2 };

interface ImageContentProps {
  mediaPath: string;
  widthPx: number | null;
  heightPx: number | null;
  onLongPress?: () => void;
}

/** The content of a photo's bubble. It has its final size before the photo loads. */
export function ImageContent({
  mediaPath,
  widthPx,
  heightPx,
  onLongPress,
}: ImageContentProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const uploadProgress = useStore(useAccount().media.uploadProgress, (state) => state[mediaPath]);
  const { uri, hasFailed, retryLoad } = useImageUri(mediaPath);
  // A copy, because the list may recycle this row for another message while the viewer is open.
  const [viewedPhoto, setViewedPhoto] = useState<ViewedPhoto | null>(null);
  const aspectRatio = widthPx && heightPx ? widthPx / heightPx : 1;
  const failureMessage = t(isOnline ? 'photo.retry' : 'photo.offline');

  return (
    <>
      <Touchable
        aria-label={hasFailed ? failureMessage : t('photo.open')}
        aria-busy={uri === null && !hasFailed}
        feedback="fade"
        onPress={() =>
          uri === null ? retryLoad() : setViewedPhoto({ mediaPath, uri, aspectRatio })
        }
        onLongPress={onLongPress}
        style={[
          styles.frame,
          { aspectRatio: clamp(aspectRatio, ASPECT_RATIO_RANGE.min, ASPECT_RATIO_RANGE.max) },
        ]}
      >
        {uri !== null && (
          // A disk cache would keep the photo after its message is deleted.
          <Image
            source={{ uri }}
            cachePolicy="memory"
            recyclingKey={mediaPath}
            style={StyleSheet.absoluteFill}
          />
        )}
        {uri === null && !hasFailed && (
          <ActivityIndicator
            aria-label={t('common:states.loading')}
            color={colors.onSurfaceTertiary}
          />
        )}
        {hasFailed && (
          <View style={styles.failure}>
            <Icon name={isOnline ? 'refresh' : 'cloud-offline-outline'} />
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {failureMessage}
            </Text>
          </View>
        )}
        {uploadProgress !== undefined && (
          <View style={styles.upload}>
            <ProgressBar label={t('photo.uploading')} progress={uploadProgress} />
          </View>
        )}
      </Touchable>
      {viewedPhoto && <PhotoViewer {...viewedPhoto} onClose={() => setViewedPhoto(null)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: MAX_PHOTO_WIDTH,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card - SPACING.xs,
    backgroundColor: colors.surfaceContainerLow,
  },
  failure: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  upload: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    left: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceContainer,
  },
}));
