import type { FileSharer } from '@/types/platform.types';

import type { BlobStore } from './blobStore';

/** Shares a file by downloading it. */
export function createFileSharer(blobStore: BlobStore): FileSharer {
  return {
    async shareFile(path, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([blobStore.getBlob(path)], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
