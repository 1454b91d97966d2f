import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { getThumbnailPath } from '@/services/storage/storagePaths';
import { colors } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

interface PhotoThumbnailProps {
  /** The photo's own path; the thumbnail beside it is drawn. */
  fileUri: string;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ fileUri, contentFit = 'cover', style }: PhotoThumbnailProps): ReactElement {
  const uri = useServices().fileStorage.resolveUri(getThumbnailPath(fileUri));
  // Holds the URI rather than a flag, because list cells are recycled.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <>
          <Icon name="broken-image" color={colors.textMuted} />
          <AppText variant="caption" color={colors.textMuted} numberOfLines={1}>
            Missing
          </AppText>
        </>
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit={contentFit}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
});
