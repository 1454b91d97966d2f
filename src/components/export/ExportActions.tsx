import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { FORMAT_DEFINITIONS, getPhotoVariant } from '@/services/export/exportFormats';
import { PDF_WARNING_PHOTO_COUNT, REFUSAL_MESSAGES } from '@/services/export/exportPlan';
import type { ExportStore } from '@/stores/exportStore';
import { colors } from '@/theme/colors';
import type { ExportPlan, ExportProgress } from '@/types/export.types';
import { formatByteSize, formatCount } from '@/utils/text';

import { FinishedExport } from './FinishedExport';
import { getProgressLabel } from './exportMessages';

const SIZE_WARNING = `A PDF with more than ${PDF_WARNING_PHOTO_COUNT} photos is large and slow to make. Leave the photos out or choose fewer dates for a smaller file.`;

function StatusLine({ label, plan }: { label: string; plan: ExportPlan }): ReactElement {
  return (
    <Row style={styles.statusLine}>
      <AppText variant="control">{label}</AppText>
      <AppText variant="secondary" color={colors.textMuted}>
        {`About ${formatByteSize(plan.estimatedBytes)}`}
      </AppText>
    </Row>
  );
}

function getProgressFraction(progress: ExportProgress): number {
  if ('totalCount' in progress) return progress.completedCount / progress.totalCount;
  return progress.stage === 'finishing' ? 1 : 0;
}

function PlanSummary({ plan, hasPhotos }: { plan: ExportPlan; hasPhotos: boolean }): ReactElement {
  // The form shows an invalid range beside its date fields, where it can be scrolled out of view.
  if (plan.refusal === 'invalidRange') return <AppText variant="control">Check the dates</AppText>;
  if (plan.refusal !== null) return <Banner message={REFUSAL_MESSAGES[plan.refusal]} />;
  const counts = [formatCount(plan.sampleCount, 'sample')];
  if (hasPhotos) counts.push(formatCount(plan.photoCount, 'photo'));
  return (
    <>
      {plan.hasSizeWarning && <Banner message={SIZE_WARNING} />}
      <View aria-live="polite">
        <StatusLine label={counts.join(' · ')} plan={plan} />
      </View>
    </>
  );
}

interface ExportActionsProps {
  store: ExportStore;
  plan: ExportPlan;
  isShareSheetOpen: boolean;
  shareError: string | null;
  onExport: () => void;
}

/** The content of the action bar. It subscribes to the store itself, so that progress re-renders nothing else. */
export function ExportActions({
  store,
  plan,
  isShareSheetOpen,
  shareError,
  onExport,
}: ExportActionsProps): ReactElement {
  const { options, run, cancelExport } = useStore(store);

  switch (run.status) {
    case 'idle':
      return (
        <>
          <PlanSummary plan={plan} hasPhotos={getPhotoVariant(options) !== null} />
          <Button
            label={`Export ${FORMAT_DEFINITIONS[options.format].label}`}
            icon="ios-share"
            isDisabled={plan.refusal !== null}
            onPress={onExport}
          />
        </>
      );
    case 'building':
      return (
        <>
          <StatusLine label={getProgressLabel(run.progress)} plan={plan} />
          <ProgressBar label="Export progress" fraction={getProgressFraction(run.progress)} />
          <Button variant="secondary" label="Cancel" onPress={cancelExport} />
        </>
      );
    case 'cancelling':
      return <Button variant="secondary" label="Cancelling…" isBusy onPress={cancelExport} />;
    case 'failed':
      return (
        <>
          <Banner severity="error" message={`Export failed. ${run.error}`} />
          <Button label="Retry" icon="refresh" onPress={onExport} />
        </>
      );
    case 'done':
      return (
        <>
          {shareError !== null && <Banner severity="error" message={shareError} />}
          <FinishedExport file={run.file} shareLabel="Share again" isShareSheetOpen={isShareSheetOpen} />
        </>
      );
  }
}

const styles = StyleSheet.create({
  statusLine: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
