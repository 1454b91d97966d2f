import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/types/platform.types';

import { getDocumentUri } from './documentPaths';

export const fileSharer: FileSharer = {
  // Android reads mimeType; iOS derives the type from the file extension.
  shareFile: async (path, mimeType) => shareAsync(getDocumentUri(path), { mimeType }),
};
