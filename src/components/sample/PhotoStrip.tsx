import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { Photo } from '@/types/photo.types';
import { formatCoordinates } from '@/utils/coordinateFormat';

import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoStripProps {
  photos: Photo[];
  onSelect: (photoIndex: number) => void;
}

export function PhotoStrip({ photos, onSelect }: PhotoStripProps): ReactElement {
  const coordFormat = useSetting('coordFormat');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => {
        const coordinates = formatCoordinates(photo, coordFormat);
        return (
          <Touchable
            key={photo.id}
            aria-label={[`Photo ${index + 1}`, coordinates, photo.caption].filter(Boolean).join(', ')}
            onPress={() => onSelect(index)}
            style={styles.item}
          >
            <PhotoThumbnail fileUri={photo.fileUri} style={styles.thumbnail} />
            <AppText variant="caption" color={colors.textMuted}>
              {coordinates}
            </AppText>
            {photo.caption !== null && (
              <AppText variant="caption" numberOfLines={1}>
                {photo.caption}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  item: { width: 152 },
  thumbnail: { height: 114, marginBottom: spacing.xs },
});
