import type { FileService, PickedFile, SharedFile } from '../../src/services/FileService';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';

  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];

      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

/** A download stands in for the share sheet. */
async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;

  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFiles: FileService = { pickFile, shareFile };
