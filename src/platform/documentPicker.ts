import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/types/platform.types';

import { copyToDocumentPath, moveToDocumentPath } from './documentPaths';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // The module's own copy runs on the main thread.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;

    // iOS returns a temporary copy that the app owns; moving it needs no second copy and leaves none behind.
    // Android returns the content:// URI of the user's original, which must not be moved.
    const transferFile = Platform.OS === 'ios' ? moveToDocumentPath : copyToDocumentPath;
    return {
      name: asset.name,
      sizeBytes: asset.size ?? null,
      copyTo: (targetPath) => transferFile(asset.uri, targetPath),
    };
  },
};
