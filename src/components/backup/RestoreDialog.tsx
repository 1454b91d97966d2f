import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { ConfirmActions } from '@/components/modals/ConfirmActions';
import { Dialog } from '@/components/modals/Dialog';
import type { RestoreChoice } from '@/services/backup/applyRestore';
import type { BackupManifest } from '@/services/backup/backupFormat';
import { listClashingIds, listLaterInBackup, type RestorePlan } from '@/services/backup/restorePlan';
import { colors } from '@/theme/colors';
import { formatDayAndTime } from '@/utils/displayTime';
import { formatCount, formatShortList } from '@/utils/text';

import { ConflictChoice } from './ConflictChoice';

const CONFLICT_PAGE_SIZE = 20;

interface RestoreDialogProps {
  manifest: BackupManifest;
  plan: RestorePlan;
  onFinish: (choice: RestoreChoice | null) => void;
}

/** Shows what a restore will change before it changes anything. */
export function RestoreDialog({ manifest, plan, onFinish }: RestoreDialogProps): ReactElement {
  const [backupSampleIds, setBackupSampleIds] = useState(() => listLaterInBackup(plan));
  const [visibleConflictCount, setVisibleConflictCount] = useState(CONFLICT_PAGE_SIZE);
  const { storedProject, newSamples, newPlannedPoints, conflicts } = plan;
  const clashingIds = listClashingIds(plan, backupSampleIds);
  const addedPhotoCount = plan.newPhotos.length + plan.repairedPhotos.length;
  const partText = manifest.partCount > 1 ? ` · part ${manifest.partNumber} of ${manifest.partCount}` : '';

  const chooseVersion = (sampleUuid: string, isBackupChosen: boolean): void =>
    setBackupSampleIds([
      ...backupSampleIds.filter((id) => id !== sampleUuid),
      ...(isBackupChosen ? [sampleUuid] : []),
    ]);
  const cancelRestore = (): void => onFinish(null);

  return (
    <Dialog
      title={`Restore “${manifest.project.name}”?`}
      isPersistent
      onDismiss={cancelRestore}
      actions={
        <>
          <ConfirmActions
            label="Restore"
            isDisabled={clashingIds.length > 0}
            onConfirm={() => onFinish({ mode: 'merge', backupSampleIds })}
            onCancel={cancelRestore}
          />
          <Button
            variant="text"
            label="Restore as a separate project"
            onPress={() => onFinish({ mode: 'separate' })}
          />
        </>
      }
    >
      <Card>
        <LabelValueRow label="Made" value={formatDayAndTime(manifest.createdAt) + partText} />
        <LabelValueRow label="Goes into" value={storedProject?.name ?? 'A new project'} />
        <LabelValueRow
          label="Adds"
          value={`${formatCount(newSamples.length, 'sample')}, ${formatCount(addedPhotoCount, 'photo')}`}
        />
        {newPlannedPoints.length > 0 && (
          <LabelValueRow label="Plan" value={formatCount(newPlannedPoints.length, 'point')} />
        )}
        {storedProject && <LabelValueRow label="Deletes" value="Nothing" />}
      </Card>
      {clashingIds.length > 0 && (
        <Banner
          severity="error"
          message={`Different samples on this phone and in the backup share an ID: ${formatShortList(clashingIds)}. Restore as a separate project to keep both.`}
        />
      )}
      {storedProject &&
        newSamples.length + newPlannedPoints.length + addedPhotoCount + conflicts.length === 0 && (
          <Banner
            severity="success"
            message="Every sample and photo in this backup is already on this phone."
          />
        )}
      {conflicts.length > 0 && (
        <AppText color={colors.textMuted}>
          Choose which version to keep of {formatCount(conflicts.length, 'sample')}.
        </AppText>
      )}
      {conflicts.slice(0, visibleConflictCount).map((conflict) => {
        const sampleUuid = conflict.stored.sample.id;
        return (
          <ConflictChoice
            key={sampleUuid}
            conflict={conflict}
            isBackupChosen={backupSampleIds.includes(sampleUuid)}
            onChange={(isBackupChosen) => chooseVersion(sampleUuid, isBackupChosen)}
          />
        );
      })}
      {conflicts.length > visibleConflictCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleConflictCount(visibleConflictCount + CONFLICT_PAGE_SIZE)}
        />
      )}
    </Dialog>
  );
}
