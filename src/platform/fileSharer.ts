import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharer } from '@/types/platform.types';

import { getDocumentUri } from './documentPaths';
import { saveToDevice } from './saveToDevice';

export function createFileSharer(): FileSharer {
  return {
    // Android reads mimeType; iOS derives the type from the file extension.
    shareFile: async (path, mimeType) => shareAsync(getDocumentUri(path), { mimeType }),
    // The iOS share sheet offers "Save to Files".
    saveToDevice: Platform.OS === 'android' ? saveToDevice : null,
  };
}
