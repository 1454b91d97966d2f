import type { ProjectSummary } from '@/types/project.types';
import { formatDayAndTime } from '@/utils/displayTime';
import { formatCount } from '@/utils/text';

export function describeBackupStatus({ lastBackupAt, changedSampleCount }: ProjectSummary): string {
  if (lastBackupAt === null) return 'Never backed up';
  const time = formatDayAndTime(lastBackupAt).replace(/^(Today|Yesterday)/, (day) => day.toLowerCase());
  const changes = changedSampleCount === 0 ? 'no samples' : formatCount(changedSampleCount, 'sample');
  return `Backed up ${time} · ${changes} changed since`;
}
