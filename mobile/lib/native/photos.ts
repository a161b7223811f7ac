import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

interface Photo {
  /** The URI of a temporary file. */
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface PhotoAdapter {
  requestLibraryPermission: () => Promise<boolean>;
  /** Resolves with URIs in the order of selection, or with none if the user cancels. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Encodes from pixels, which drops the EXIF data. A smaller photo is not enlarged. */
  convertToJpeg: (uri: string, maxSidePx: number) => Promise<Photo>;
}

const JPEG_QUALITY = 0.8;

export const photoAdapter: PhotoAdapter = {
  requestLibraryPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map((asset) => asset.uri);
  },
  async convertToJpeg(uri, maxSidePx) {
    const context = ImageManipulator.manipulate(uri);
    // The picker may report a size of 0, so the size comes from the decoded, upright image.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxSidePx) {
      context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
    }
    const resized = await context.renderAsync();
    const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Garbage collection is too late for ten full-size bitmaps in a row.
    [context, original, resized].forEach((nativeObject) => nativeObject.release());
    return { uri: jpeg.uri, widthPx: jpeg.width, heightPx: jpeg.height };
  },
};
