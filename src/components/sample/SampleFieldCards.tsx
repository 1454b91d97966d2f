import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { Row } from '@/components/common/Row';
import { formatDepthInterval } from '@/services/samples/depths';
import type { SampleDetail } from '@/services/samples/sampleDetail';
import { OBSERVATION_LABELS } from '@/services/samples/sampleLabels';
import { colors } from '@/theme/colors';
import { OBSERVATION_FIELDS } from '@/types/sample.types';
import { formatDayAndTime } from '@/utils/displayTime';

import { SampleTags } from './SampleTags';

function SectionCard({
  title,
  tags,
  children,
}: {
  title: string;
  tags?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Row>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {tags}
      </Row>
      {children}
    </Card>
  );
}

/** The rows that have a value, or nothing when none has. */
function RowsCard({ title, rows }: { title: string; rows: [string, string | null][] }): ReactElement | null {
  const filledRows = rows.flatMap(([label, value]) => (value === null ? [] : [{ label, value }]));
  if (filledRows.length === 0) return null;
  return (
    <SectionCard title={title}>
      {filledRows.map((row) => (
        <LabelValueRow key={row.label} {...row} />
      ))}
    </SectionCard>
  );
}

export function SampleFieldCards({ detail: { sample, photos } }: { detail: SampleDetail }): ReactElement {
  return (
    <>
      <SectionCard title="Description" tags={<SampleTags sample={sample} />}>
        <AppText selectable color={sample.description ? colors.text : colors.textMuted}>
          {sample.description || 'No description'}
        </AppText>
      </SectionCard>
      <RowsCard
        title="Sampling"
        rows={[
          ['Planned point', sample.plannedId],
          ['Location ID', sample.locationId],
          ['Depth', formatDepthInterval(sample)],
          ['Duplicate of', sample.originalSampleId],
          ['Collected by', sample.collectedBy],
        ]}
      />
      <RowsCard
        title="Observations"
        rows={OBSERVATION_FIELDS.map((field) => [OBSERVATION_LABELS[field], sample[field]])}
      />
      {sample.notes !== '' && (
        <SectionCard title="Notes">
          <AppText selectable>{sample.notes}</AppText>
        </SectionCard>
      )}
      <RowsCard
        title="Record"
        rows={[
          ['Place', sample.placeName],
          ['Photos', photos.length === 0 ? 'None' : String(photos.length)],
          ['Captured', formatDayAndTime(sample.capturedAt)],
          ['Last edited', sample.updatedAt === sample.createdAt ? null : formatDayAndTime(sample.updatedAt)],
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
