import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import type { SiteMapEntry } from '@/services/siteMaps/siteMaps';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { TileFileFormat } from '@/types/siteMap.types';
import { formatByteSize } from '@/utils/text';

const FORMAT_LABELS: Record<TileFileFormat, string> = { mbtiles: 'MBTiles', pmtiles: 'PMTiles' };

interface SiteMapCardProps {
  siteMap: SiteMapEntry;
  isChosen: boolean;
  onDelete: () => void;
}

export function SiteMapCard({ siteMap, isChosen, onDelete }: SiteMapCardProps): ReactElement {
  const { name, sizeBytes, format, minZoom, maxZoom, attribution, isFileIntact } = siteMap;
  const zoomRange = minZoom === maxZoom ? minZoom : `${minZoom}–${maxZoom}`;
  return (
    <Card>
      <Row style={styles.titleRow}>
        <View style={styles.labels}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            {`${formatByteSize(sizeBytes)} · ${FORMAT_LABELS[format]} · zoom ${zoomRange}`}
          </AppText>
        </View>
        <IconButton icon="delete-outline" label={`Delete ${name}`} color={colors.error} onPress={onDelete} />
      </Row>
      <AppText variant="secondary" color={colors.textMuted}>
        {attribution ?? 'No attribution in the file'}
      </AppText>
      {!isFileIntact && (
        <Banner severity="error" message="This map’s file cannot be read. Delete it and add it again." />
      )}
      {isFileIntact && isChosen && (
        <Row>
          <Icon name="check-circle" size={20} color={colors.success} />
          <AppText variant="label" color={colors.success}>
            Shown on the map
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-start', marginRight: -spacing.sm },
  labels: { flex: 1, gap: 2 },
});
