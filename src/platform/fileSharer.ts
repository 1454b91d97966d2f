import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharer } from '@/types/platform.types';
import { createTaskQueue } from '@/utils/taskQueue';

import { getDocumentUri } from './documentPaths';
import { saveToDevice } from './saveToDevice';

export function createFileSharer(): FileSharer {
  // While a share sheet is open, Android rejects a second request and iOS never settles it.
  const enqueue = createTaskQueue();
  return {
    // Android reads mimeType; iOS derives the type from the file extension.
    shareFile: (path, mimeType) => enqueue(() => shareAsync(getDocumentUri(path), { mimeType })),
    // The iOS share sheet offers "Save to Files".
    saveToDevice: Platform.OS === 'android' ? saveToDevice : null,
  };
}
