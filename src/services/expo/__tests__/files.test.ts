import { getDocumentAsync } from 'expo-document-picker';
import { type Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { documents } from '../documents';
import { sharing } from '../sharing';
import { uploadFile } from '../upload';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const UPLOAD_REQUEST = {
  url: 'https://api.test/photos',
  token: 'secret',
  file: { uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg' },
  fileFieldName: 'file',
  fields: { date: '2026-06-12' },
};
const DOWNLOAD_REQUEST = {
  url: 'https://api.test/export',
  token: 'secret',
  fileName: 'export.zip',
  mimeType: 'application/zip',
};

/** Creates a file in `directory` and uploads it to a server that responds with `status`. */
async function uploadNewFile(directory: Directory, status: number): Promise<File> {
  const file = new File(directory, `video-${status}.mp4`);
  file.write('frames');
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status, body: '{}', headers: {} });
  await uploadFile({ ...UPLOAD_REQUEST, file: { uri: file.uri, mimeType: 'video/mp4' } });
  return file;
}

afterEach(() => jest.restoreAllMocks());

test('a picked document has its name, size and text', async () => {
  const file = new File(Paths.cache, 'copy.csv');
  file.write('Date,Reps');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'strong.csv', lastModified: 0 }],
  });

  const document = await documents.pickDocument();

  expect([document?.name, document?.byteCount, await document?.readText()]).toEqual([
    'strong.csv',
    9,
    'Date,Reps',
  ]);
});

test("reading a document deletes the picker's copy", async () => {
  const file = new File(Paths.cache, 'read.csv');
  file.write('Date,Reps');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'strong.csv', lastModified: 0 }],
  });

  await (await documents.pickDocument())?.readText();

  expect(file.exists).toBe(false);
});

test('a cancelled document picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickDocument()).toBeNull();
});

test('an upload is multipart with the token and the fields', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 201, body: '{}', headers: {} });

  await uploadFile(UPLOAD_REQUEST);

  expect(upload.mock.lastCall).toMatchObject([
    'https://api.test/photos',
    {
      uploadType: UploadType.MULTIPART,
      headers: { Authorization: 'Bearer secret' },
      fieldName: 'file',
      parameters: { date: '2026-06-12' },
    },
  ]);
});

test('upload progress is a fraction', async () => {
  const onProgress = jest.fn();
  jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 50, totalBytes: 200 });
    return { status: 201, body: '{}', headers: {} };
  });

  await uploadFile({ ...UPLOAD_REQUEST, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test("a successful upload deletes the picker's copy", async () => {
  expect((await uploadNewFile(Paths.cache, 201)).exists).toBe(false);
});

test('a failed upload keeps the file for a retry', async () => {
  expect((await uploadNewFile(Paths.cache, 503)).exists).toBe(true);
});

test('an upload never deletes a file outside the cache', async () => {
  expect((await uploadNewFile(Paths.document, 201)).exists).toBe(true);
});

test('a download sends the token', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  await sharing.downloadFile(DOWNLOAD_REQUEST);

  expect(download.mock.lastCall?.[2]?.headers).toEqual({ Authorization: 'Bearer secret' });
});

test('a download removes the one before it', async () => {
  const earlierFile = await sharing.downloadFile(DOWNLOAD_REQUEST);

  await sharing.downloadFile({ ...DOWNLOAD_REQUEST, fileName: 'later.zip' });

  expect(new File(earlierFile.uri).exists).toBe(false);
});

test('a file is shared with its type', async () => {
  await sharing.shareFile({ uri: 'file:///cache/export.zip', mimeType: 'application/zip' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/export.zip', {
    mimeType: 'application/zip',
  });
});
