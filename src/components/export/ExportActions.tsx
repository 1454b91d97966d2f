import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FileActions } from '@/components/common/FileActions';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { FORMAT_DEFINITIONS } from '@/services/export/exportFormats';
import { PDF_WARNING_PHOTO_COUNT, REFUSAL_MESSAGES } from '@/services/export/exportPlan';
import type { ExportStore } from '@/stores/exportStore';
import { colors } from '@/theme/colors';
import type { ExportFile, ExportPlan, ExportProgress } from '@/types/export.types';
import { formatByteSize, formatCount } from '@/utils/text';

import { getMissingPhotosMessage, getProgressLabel } from './exportMessages';

const SIZE_WARNING = `A PDF with more than ${PDF_WARNING_PHOTO_COUNT} photos is large and slow to make. Leave the photos out or choose fewer dates for a smaller file.`;

function ProgressSummary({ progress, plan }: { progress: ExportProgress; plan: ExportPlan }): ReactElement {
  const fraction =
    'totalCount' in progress
      ? progress.completedCount / progress.totalCount
      : Number(progress.stage === 'finishing');
  return (
    <>
      <Row>
        <AppText variant="control" style={styles.fill}>
          {getProgressLabel(progress)}
        </AppText>
        <AppText variant="secondary" color={colors.textMuted}>
          {formatCount(plan.samples.length, 'sample')}
        </AppText>
      </Row>
      <ProgressBar label="Export progress" fraction={fraction} />
    </>
  );
}

function FileSummary({ file }: { file: ExportFile }): ReactElement {
  return (
    <>
      <Row role="status">
        <Icon name="check-circle" size={30} color={colors.success} />
        <View style={styles.fill}>
          <AppText variant="control" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            {`Ready · ${formatCount(file.sampleCount, 'sample')} · ${formatByteSize(file.sizeBytes)}`}
          </AppText>
        </View>
      </Row>
      {file.sampleIdsWithMissingPhotos.length > 0 && (
        <Banner message={getMissingPhotosMessage(file.sampleIdsWithMissingPhotos)} />
      )}
    </>
  );
}

function PlanSummary({ plan, includePhotos }: { plan: ExportPlan; includePhotos: boolean }): ReactElement {
  if (plan.refusal === 'noSamples') return <Banner message={REFUSAL_MESSAGES.noSamples} />;
  const counts = [formatCount(plan.samples.length, 'sample')];
  if (includePhotos) counts.push(formatCount(plan.photoCount, 'photo'));
  return (
    <>
      {plan.hasSizeWarning && <Banner message={SIZE_WARNING} />}
      <AppText variant="control" aria-live="polite">
        {counts.join(' · ')}
      </AppText>
    </>
  );
}

interface ExportActionsProps {
  store: ExportStore;
  plan: ExportPlan;
  onExport: () => void;
}

/** The content of the action bar. It subscribes to the store itself, so that progress re-renders nothing else. */
export function ExportActions({ store, plan, onExport }: ExportActionsProps): ReactElement {
  const { options, run, shareError } = useStore(store);
  const { label, getPhotoSourcePath } = FORMAT_DEFINITIONS[options.format];

  if (run.status === 'done') {
    return (
      <>
        <FileSummary file={run.file} />
        {shareError !== null && <Banner severity="error" message={shareError} />}
        <FileActions
          path={run.file.path}
          mimeType={FORMAT_DEFINITIONS[run.file.format].mimeType}
          shareLabel="Share again"
        />
      </>
    );
  }
  if (run.status === 'failed') {
    return (
      <>
        <Banner severity="error" message={`Export failed. ${run.error}`} />
        <Button label="Retry" icon="refresh" onPress={onExport} />
      </>
    );
  }
  return (
    <>
      {run.status === 'building' ? (
        <ProgressSummary progress={run.progress} plan={plan} />
      ) : (
        <PlanSummary plan={plan} includePhotos={options.includePhotos && getPhotoSourcePath !== null} />
      )}
      <Button
        label={`Export ${label}`}
        icon="ios-share"
        isDisabled={plan.refusal !== null}
        isBusy={run.status === 'building'}
        onPress={onExport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
