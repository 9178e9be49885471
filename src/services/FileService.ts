export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is refused without loading it. */
  byteCount: number;
  /** Call it once: it can delete the temporary copy that it reads. */
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
}
