import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { QueryFallbackScreen } from '@/components/common/QueryFallback';
import { Row } from '@/components/common/Row';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ZoomablePhoto } from '@/components/sample/ZoomablePhoto';
import { useServices } from '@/contexts/ServicesContext';
import { useQuery } from '@/hooks/useQuery';
import { useSetting } from '@/hooks/useSetting';
import { loadSampleDetail } from '@/services/samples/sampleDetail';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { RootScreenProps } from '@/types/navigation.types';
import { formatCoordinates } from '@/utils/coordinateFormat';
import { formatDayAndTime } from '@/utils/displayTime';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { sampleUuid } = route.params;
  const services = useServices();
  const insets = useSafeAreaInsets();
  const coordFormat = useSetting('coordFormat');
  const [photoIndex, setPhotoIndex] = useState(route.params.photoIndex);
  const query = useQuery(useCallback(() => loadSampleDetail(services, sampleUuid), [services, sampleUuid]));

  const photo = query.data?.photos[photoIndex];
  if (!query.data || !photo) return <QueryFallbackScreen title="Photo" query={query} />;
  const photoCount = query.data.photos.length;
  const stepPhoto = (step: number): void => setPhotoIndex((photoIndex + step + photoCount) % photoCount);

  return (
    <View style={styles.screen}>
      <ScreenHeader
        exit="close"
        title={query.data.sample.sampleId}
        subtitle={`Photo ${photoIndex + 1} of ${photoCount}`}
      />
      <ZoomablePhoto key={photo.id} photo={photo} onSwipe={stepPhoto} />
      <Row style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        {photoCount > 1 && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            color={colors.textOnPrimary}
            onPress={() => stepPhoto(-1)}
          />
        )}
        <View style={styles.labels}>
          {photo.caption !== null && (
            <AppText
              variant="bodyStrong"
              color={colors.textOnPrimary}
              numberOfLines={4}
              style={styles.centered}
            >
              {photo.caption}
            </AppText>
          )}
          <AppText variant="secondary" color={colors.textOnPrimary} style={styles.centered}>
            {formatCoordinates(photo, coordFormat)}
          </AppText>
          <AppText variant="caption" color={colors.textOnPrimaryMuted} style={styles.centered}>
            {formatDayAndTime(photo.takenAt)} ·{' '}
            {photo.isPositionInherited ? 'Sample’s position' : 'Photo’s own position'}
          </AppText>
        </View>
        {photoCount > 1 && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            color={colors.textOnPrimary}
            onPress={() => stepPhoto(1)}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.photoBackdrop },
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.xs, backgroundColor: colors.primary },
  labels: { flex: 1, gap: 2 },
  centered: { textAlign: 'center' },
});
