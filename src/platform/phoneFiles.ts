import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickedFile, SharedFile } from '../services/FileService';

async function readAndDeleteCopy(copy: File): Promise<Uint8Array> {
  const bytes = await copy.bytes();
  copy.delete();

  return bytes;
}

async function pickFile(): Promise<PickedFile | null> {
  // Providers report GeoJSON, GPX and CSV under varying MIME types, so a filter would hide them.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];

  if (!asset) {
    return null;
  }

  // `asset.size` is missing for some Android providers; the copy's size never is.
  const copy = new File(asset.uri);

  return { name: asset.name, byteCount: copy.size, readBytes: () => readAndDeleteCopy(copy) };
}

/** The file stays in the cache, because the receiving app can read it after the sheet has closed. */
async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);

  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const phoneFiles: FileService = { pickFile, shareFile };
