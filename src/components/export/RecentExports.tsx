import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { FORMAT_DEFINITIONS } from '@/services/export/exportFormats';
import { getJobFile } from '@/services/export/exportJobs';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { ExportFile, ExportJob } from '@/types/export.types';
import { formatDayAndTime } from '@/utils/displayTime';
import { formatByteSize } from '@/utils/text';

import { FORMAT_CARDS } from './FormatCards';

interface RecentExportsProps {
  /** Done and failed jobs, newest first. */
  jobs: ExportJob[];
  isDisabled: boolean;
  onOpen: (file: ExportFile) => void;
  onRetry: (job: ExportJob) => void;
}

function JobRow({
  job,
  isDisabled,
  onOpen,
  onRetry,
}: Omit<RecentExportsProps, 'jobs'> & { job: ExportJob }): ReactElement {
  const file = getJobFile(job);
  const timeText = formatDayAndTime(job.createdAt);
  if (!file) {
    return (
      <Card>
        <Row>
          <Icon name="error" color={colors.error} />
          <View style={styles.labels}>
            <AppText variant="control">{`${FORMAT_DEFINITIONS[job.format].label} export failed`}</AppText>
            <AppText variant="secondary" color={colors.textMuted}>
              {timeText}
            </AppText>
          </View>
          <Button variant="text" label="Retry" isDisabled={isDisabled} onPress={() => onRetry(job)} />
        </Row>
        <AppText variant="secondary">{job.error}</AppText>
      </Card>
    );
  }

  const details = [FORMAT_DEFINITIONS[file.format].label, timeText, formatByteSize(file.sizeBytes)];
  if (file.sampleIdsWithMissingPhotos.length > 0) details.push('Photos missing');
  return (
    <Touchable
      aria-label={[file.name, ...details].join(', ')}
      disabled={isDisabled}
      onPress={() => onOpen(file)}
    >
      <Card>
        <Row>
          <Icon name={FORMAT_CARDS[file.format].icon} color={colors.controlSelected} />
          <View style={styles.labels}>
            <AppText variant="control" numberOfLines={1} ellipsizeMode="middle">
              {file.name}
            </AppText>
            <AppText variant="secondary" color={colors.textMuted}>
              {details.join(' · ')}
            </AppText>
          </View>
          <Icon name="ios-share" />
        </Row>
      </Card>
    </Touchable>
  );
}

export function RecentExports({ jobs, ...rowProps }: RecentExportsProps): ReactElement | null {
  if (jobs.length === 0) return null;
  return (
    <View
      collapsable={false}
      aria-disabled={rowProps.isDisabled}
      style={[styles.list, rowProps.isDisabled && styles.disabled]}
    >
      <AppText variant="label" role="heading">
        Recent exports
      </AppText>
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} {...rowProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.xs },
  disabled: { opacity: 0.6 },
  labels: { flex: 1 },
});
