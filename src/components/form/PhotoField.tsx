import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Icon, type IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { PhotoThumbnail } from '@/components/sample/PhotoThumbnail';
import { useDialogs } from '@/hooks/useDialogs';
import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import { MAX_PHOTOS_PER_SAMPLE } from '@/services/photos/photoFiles';
import { countFreePhotoSlots } from '@/stores/attachPhotos';
import type { SampleFormProps } from '@/stores/sampleFormStore';
import { colors } from '@/theme/colors';
import { RADIUS, spacing } from '@/theme/metrics';

import { PhotoDialog } from './PhotoDialog';

function SourceButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  return (
    <View style={styles.cell}>
      <Touchable aria-label={label} onPress={onPress} style={[styles.tile, styles.sourceButton]}>
        <Icon name={icon} size={28} />
        <AppText variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

export function PhotoField({ store }: SampleFormProps): ReactElement {
  const { showDialog } = useDialogs();
  const { pickPhotos, notices } = usePhotoPicking(store);
  const photos = useStore(store, ({ form }) => form.photos);
  const pendingPhotoCount = useStore(store, (state) => state.pendingPhotoCount);
  const hasFreeSlot = useStore(store, (state) => countFreePhotoSlots(state) > 0);

  return (
    <View style={styles.field}>
      <Row style={styles.labelRow}>
        <AppText variant="label">Photos</AppText>
        <AppText variant="label" color={colors.textMuted}>
          {photos.length} of {MAX_PHOTOS_PER_SAMPLE}
        </AppText>
      </Row>
      <View style={styles.grid}>
        {hasFreeSlot && (
          <SourceButton label="Camera" icon="photo-camera" onPress={() => pickPhotos('camera')} />
        )}
        {hasFreeSlot && (
          <SourceButton label="Gallery" icon="photo-library" onPress={() => pickPhotos('gallery')} />
        )}
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <Touchable
              aria-label={`Photo ${index + 1}`}
              onPress={() =>
                showDialog((close) => <PhotoDialog store={store} photo={photo} onClose={close} />)
              }
            >
              <PhotoThumbnail fileUri={photo.fileUri} style={styles.tile} />
            </Touchable>
          </View>
        ))}
        {Array.from({ length: pendingPhotoCount }, (_, index) => (
          <View key={index} style={styles.cell}>
            <ActivityIndicator
              aria-label="Processing photo"
              color={colors.controlSelected}
              style={[styles.tile, styles.pendingTile]}
            />
          </View>
        ))}
      </View>
      {notices.map((notice) => (
        <Banner key={notice.message} {...notice} />
      ))}
      {!hasFreeSlot && notices.length === 0 && (
        <Banner
          severity="info"
          message={`A sample can hold at most ${MAX_PHOTOS_PER_SAMPLE} photos. Tap one to remove it.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '25%', maxWidth: 116, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  tile: { width: '100%', aspectRatio: 1, borderRadius: RADIUS },
  sourceButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  pendingTile: { backgroundColor: colors.surfaceMuted },
});
