import type { FileSharer } from '@/types/platform.types';

import type { BlobStore } from './blobStore';

/** Shares or saves a file by downloading it. */
export function createFileSharer(blobStore: BlobStore): FileSharer {
  function downloadFile(path: string, mimeType: string): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([blobStore.getBlob(path)], { type: mimeType }));
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    shareFile: async (path, mimeType) => downloadFile(path, mimeType),

    async saveToDevice(path, mimeType) {
      downloadFile(path, mimeType);
      return 'saved';
    },
  };
}
