import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getMediaPath } from '@bunchline/core/contract/media.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useImageUri } from '#mobile/lib/hooks/useImageUri.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import type { MediaDraft } from '#mobile/lib/services/media/mediaFiles.ts';

const THUMBNAIL_SIZE = 80;

function Thumbnail({ mediaPath }: { mediaPath: string }): ReactNode {
  const { uri } = useImageUri(mediaPath);
  return (
    uri !== null && <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
  );
}

interface DraftPhotosProps {
  chatId: string;
  photos: MediaDraft[];
  onRemove: (photo: MediaDraft) => void;
}

/** The picked photos that the next message sends. */
export function DraftPhotos({ chatId, photos, onRemove }: DraftPhotosProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <View key={photo.mediaId} style={styles.thumbnail}>
          <Thumbnail mediaPath={getMediaPath(chatId, photo.mediaId)} />
          <Touchable
            aria-label={t('photo.remove', { number: index + 1 })}
            feedback="fade"
            onPress={() => onRemove(photo)}
            style={styles.removeButton}
          >
            <View style={styles.removeIcon}>
              <Icon name="close" size="sm" color="onSurface" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { marginHorizontal: SPACING.sm, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  content: { gap: SPACING.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.lg,
    backgroundColor: colors.surfaceContainerHigh,
  },
  removeButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeIcon: {
    padding: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceContainer,
  },
}));
