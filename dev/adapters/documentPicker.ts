import type { FileStorage } from '@/types/fileStorage.types';
import type { DocumentPicker } from '@/types/platform.types';

import { chooseFiles } from './fileChooser';
import { writeBlob } from './fileStorage';

export function createDocumentPicker(fileStorage: FileStorage): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({ accept: '', isMultiple: false });
      if (!file) return null;
      return {
        name: file.name,
        sizeBytes: file.size,
        copyTo: (targetPath) => writeBlob(fileStorage, targetPath, file),
      };
    },
  };
}
