import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileAdapter } from './files.ts';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const request = {
  url: 'https://api.example.test/file',
  headers: { Authorization: 'Bearer token' },
};

afterEach(async () => {
  jest.restoreAllMocks();
  await fileAdapter.deleteDirectory('cache/user');
});

async function createFile(content) {
  await fileAdapter.writeFile(content, 'cache/user/source.gpx');
  return fileAdapter.findFileUri('cache/user/source.gpx');
}

it('offers files of every type in the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileAdapter.pickFiles({ allowsMultiple: false })).toEqual([]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', multiple: false });
});

it('measures a picked file whose size the picker omits', async () => {
  const uri = await createFile('<gpx/>');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Loop.gpx' }] });

  expect(await fileAdapter.pickFiles({ allowsMultiple: false })).toEqual([
    { uri, name: 'Loop.gpx', sizeBytes: 6 },
  ]);
});

it('copies a file into a new directory below the document directory', async () => {
  await fileAdapter.copyFile(await createFile('<gpx/>'), 'documents/user/outbox/copy');

  expect(await new File(Paths.document, 'user', 'outbox', 'copy').text()).toBe('<gpx/>');
});

it('uploads the multipart field "file" in a foreground session', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({});

  await fileAdapter.uploadFile(await createFile('<gpx/>'), { ...request, method: 'PUT' });

  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      httpMethod: 'PUT',
      headers: request.headers,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      sessionType: 'foreground',
    }),
  );
});

it.each(['response has status 404', 'response has status: 404'])(
  'reads the status of a download that fails with "%s"',
  async (message) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

    expect(await fileAdapter.downloadFile(request, 'cache/user/voice.m4a')).toBe(404);
  },
);

it('leaves no file at the path of an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('partial content');
    throw new Error('Connection lost');
  });

  await expect(fileAdapter.downloadFile(request, 'cache/user/voice.m4a')).rejects.toThrow(
    'Connection lost',
  );
  expect(await fileAdapter.findFileUri('cache/user/voice.m4a')).toBeNull();
});

it('shares a file by its URI', async () => {
  const uri = await createFile('<gpx/>');

  await fileAdapter.shareFile('cache/user/source.gpx', 'application/gpx+xml');

  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/gpx+xml' });
});
