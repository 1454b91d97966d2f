import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeCard } from '@/components/common/NoticeCard';
import { useServices } from '@/contexts/ServicesContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useJobRunner } from '@/hooks/useJobRunner';
import { useQuery } from '@/hooks/useQuery';
import {
  archiveRecoveredPhotos,
  deleteRecoveredPhotos,
  listRecoveredPhotos,
} from '@/services/recovery/recoveredPhotos';
import { contentColumn, spacing } from '@/theme/metrics';
import { formatCount } from '@/utils/text';

import { ArchiveReadyDialog } from './ArchiveReadyDialog';

export function RecoveredPhotosNotice(): ReactElement | null {
  const services = useServices();
  const { askQuestion, runAction, showDialog } = useDialogs();
  const runJob = useJobRunner();
  const { data: photos = [], reload } = useQuery(
    useCallback(() => listRecoveredPhotos(services), [services]),
  );
  const photoCountText = formatCount(photos.length, 'photo');

  async function sharePhotos(): Promise<void> {
    const files = await runJob('Packing the photos…', (control) => archiveRecoveredPhotos(services, control));
    if (!files) return;
    showDialog((close) => (
      <ArchiveReadyDialog title="Photos ready" message={photoCountText} files={files} onClose={close} />
    ));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askQuestion({
      title: `Delete ${photoCountText}?`,
      message: 'They may be the only copies. Share them first. This cannot be undone.',
      answers: [{ value: true, label: 'Delete', variant: 'danger' }],
    });
    if (isConfirmed) await deleteRecoveredPhotos(services).finally(reload);
  }

  if (photos.length === 0) return null;
  return (
    <View style={styles.notice}>
      <NoticeCard
        icon="photo-library"
        title={`${photoCountText} recovered`}
        message="The sample records are no longer on this phone. Share the photos out to keep them."
        actions={[
          { label: 'Delete', onPress: () => runAction('The photos could not be deleted', confirmDeletion) },
          { label: 'Share', onPress: () => runAction('The photos could not be packed', sharePhotos) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
