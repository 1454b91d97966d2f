import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FileActions } from '@/components/common/FileActions';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Dialog } from '@/components/modals/Dialog';
import { ZIP_MIME_TYPE, type ArchiveFile } from '@/services/archive/archiveParts';
import { getFileName } from '@/services/storage/storagePaths';
import { colors } from '@/theme/colors';
import { formatByteSize } from '@/utils/text';

interface ArchiveReadyDialogProps {
  title: string;
  message: string;
  warning?: string;
  files: ArchiveFile[];
  /** Runs once every file has been shared or saved. */
  onAllDelivered?: () => Promise<void>;
  onClose: () => void;
}

export function ArchiveReadyDialog({
  title,
  message,
  warning,
  files,
  onAllDelivered,
  onClose,
}: ArchiveReadyDialogProps): ReactElement {
  const [deliveredPaths, setDeliveredPaths] = useState<ReadonlySet<string>>(new Set());

  async function markDelivered(path: string): Promise<void> {
    const paths = new Set([...deliveredPaths, path]);
    setDeliveredPaths(paths);
    if (paths.size === files.length) await onAllDelivered?.();
  }

  return (
    <Dialog
      title={title}
      isPersistent
      onDismiss={onClose}
      actions={
        <Button
          variant="text"
          label={deliveredPaths.size === files.length ? 'Done' : 'Not now'}
          onPress={onClose}
        />
      }
    >
      <AppText color={colors.textMuted}>{message}</AppText>
      {warning !== undefined && <Banner message={warning} />}
      {files.length > 1 && (
        <Banner severity="info" message={`It is in ${files.length} parts. Keep every one.`} />
      )}
      {files.map(({ path, sizeBytes }) => (
        <Card key={path}>
          <Row>
            <Icon
              name={deliveredPaths.has(path) ? 'check-circle' : 'folder-zip'}
              color={deliveredPaths.has(path) ? colors.success : colors.controlSelected}
            />
            <View style={styles.labels}>
              <AppText variant="label">{getFileName(path)}</AppText>
              <AppText variant="secondary" color={colors.textMuted}>
                {formatByteSize(sizeBytes)}
              </AppText>
            </View>
          </Row>
          <FileActions path={path} mimeType={ZIP_MIME_TYPE} onDelivered={() => markDelivered(path)} />
        </Card>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
