import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoAdapter } from './photos.ts';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function convertImage(width, height) {
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({})) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  await photoAdapter.convertToJpeg('file:///photo.heic', 1600);
  return { context, image };
}

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('limits the longest side of a %i × %i photo', async (width, height, expectedSize) => {
  const { context } = await convertImage(width, height);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('encodes a small photo as JPEG without enlarging it', async () => {
  const { context, image } = await convertImage(800, 600);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('resolves with no photos when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoAdapter.pickPhotos(10)).toEqual([]);
});
