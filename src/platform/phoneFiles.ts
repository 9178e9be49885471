import type { FileService } from '../services/FileService';

export const phoneFiles: FileService = {
  pickFile: async () => null,
  shareFile: async () => undefined,
};
