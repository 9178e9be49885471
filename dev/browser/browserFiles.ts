import type { FileService } from '../../src/services/FileService';

export const browserFiles: FileService = {
  pickFile: async () => null,
  shareFile: async () => undefined,
};
