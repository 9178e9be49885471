import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from './phoneFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SHARED_FILE = { name: 'places.csv', mimeType: 'text/csv', text: 'Café' };

/** Like the picker, it copies the file into the cache under another name and reports no size. */
function stubPickedCopy(text: string) {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.create({ overwrite: true });
  copy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Favorites.csv', uri: copy.uri, lastModified: 0 }],
  });

  return copy;
}

it('resolves to null when the picker is canceled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFiles.pickFile()).toBeNull();
});

it('reports the original name and the size of the copy', async () => {
  stubPickedCopy('Café');

  expect(await phoneFiles.pickFile()).toMatchObject({ name: 'Favorites.csv', byteCount: 5 });
});

it('reads the bytes of the picked file', async () => {
  stubPickedCopy('Café');
  const file = await phoneFiles.pickFile();

  expect(new TextDecoder().decode(await file?.readBytes())).toBe('Café');
});

it('deletes the copy once it is read', async () => {
  const copy = stubPickedCopy('Café');
  const file = await phoneFiles.pickFile();

  await file?.readBytes();

  expect(copy.exists).toBe(false);
});

it('shares a file from the cache with its MIME type', async () => {
  await phoneFiles.shareFile(SHARED_FILE);

  expect(shareAsync).toHaveBeenCalledWith(
    new File(Paths.cache, 'places.csv').uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('replaces an earlier export of the same name', async () => {
  await phoneFiles.shareFile({ ...SHARED_FILE, text: 'A longer, earlier export' });

  await phoneFiles.shareFile(SHARED_FILE);

  expect(await new File(Paths.cache, 'places.csv').text()).toBe('Café');
});
