import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { colors, sampleTypeColors } from '@/theme/colors';
import type { SampleType } from '@/types/sample.types';

import { PhotoThumbnail } from './PhotoThumbnail';

const TYPE_ICONS: Record<SampleType, IconName> = {
  soil: 'grass',
  rock: 'landscape',
  water: 'water-drop',
  sediment: 'waves',
  other: 'science',
};

/** The sample's first photo, or its type's icon. */
export function SampleCover({ type, fileUri }: { type: SampleType; fileUri: string | null }): ReactElement {
  if (fileUri !== null) return <PhotoThumbnail fileUri={fileUri} style={styles.cover} />;
  return (
    <View style={[styles.cover, styles.placeholder]}>
      <Icon name={TYPE_ICONS[type]} color={sampleTypeColors[type]} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: 60, height: 60, borderRadius: 6 },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
});
