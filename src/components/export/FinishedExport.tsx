import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FileActions } from '@/components/common/FileActions';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { FORMAT_DEFINITIONS } from '@/services/export/exportFormats';
import { colors } from '@/theme/colors';
import type { ExportFile } from '@/types/export.types';
import { formatByteSize, formatCount } from '@/utils/text';

import { getMissingPhotosMessage } from './exportMessages';

interface FinishedExportProps {
  file: ExportFile;
  shareLabel: string;
  /** Withholds the file's actions: Android rejects a second share while one is open. */
  isShareSheetOpen?: boolean;
}

/** A finished file, what it lacks, and the ways to send it. */
export function FinishedExport({
  file,
  shareLabel,
  isShareSheetOpen = false,
}: FinishedExportProps): ReactElement {
  const hasMissingPhotos = file.sampleIdsWithMissingPhotos.length > 0;
  return (
    <>
      <Row role="status">
        {!hasMissingPhotos && <Icon name="check-circle" size={30} color={colors.success} />}
        <View style={styles.labels}>
          <AppText variant="control" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            {`Ready · ${formatCount(file.sampleCount, 'sample')} · ${formatByteSize(file.sizeBytes)}`}
          </AppText>
        </View>
      </Row>
      {hasMissingPhotos && <Banner message={getMissingPhotosMessage(file.sampleIdsWithMissingPhotos)} />}
      {isShareSheetOpen ? (
        <Button label="Sharing…" isBusy onPress={() => undefined} />
      ) : (
        <FileActions
          path={file.path}
          mimeType={FORMAT_DEFINITIONS[file.format].mimeType}
          shareLabel={shareLabel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
