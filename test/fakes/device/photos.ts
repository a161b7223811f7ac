import type { PhotoAdapter } from '@bunchline/mobile/lib/native/photos.ts';

import type { FakeFiles } from './files.ts';

/** Conversion scales the reported size and leaves the content unchanged. */
export class FakePhotos implements PhotoAdapter {
  permission: 'granted' | 'denied' = 'granted';
  private readonly selectedUris: string[] = [];
  private readonly sizesByUri = new Map<string, { widthPx: number; heightPx: number }>();
  private readonly files: FakeFiles;

  constructor(files: FakeFiles) {
    this.files = files;
  }

  /** Adds a photo to what the user picks next. One without a `size` cannot be decoded. */
  selectPhoto(content: Uint8Array, size?: { widthPx: number; heightPx: number }) {
    const { uri } = this.files.addTemporaryFile('photo.jpg', content);
    this.selectedUris.push(uri);
    this.sizesByUri.set(uri, size);
  }

  async requestLibraryPermission() {
    return this.permission === 'granted';
  }

  async pickPhotos(maxCount) {
    return this.selectedUris.splice(0).slice(0, maxCount);
  }

  async convertToJpeg(uri, maxSidePx) {
    const size = this.sizesByUri.get(uri);
    if (!size) {
      throw new Error(`Cannot decode ${uri}`);
    }
    const scale = Math.min(1, maxSidePx / Math.max(size.widthPx, size.heightPx));
    return {
      uri,
      widthPx: Math.round(size.widthPx * scale),
      heightPx: Math.round(size.heightPx * scale),
    };
  }
}
