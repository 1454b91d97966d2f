import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import type { Sample } from '@/types/sample.types';

import { SampleTags } from './SampleTags';

/** The ID wraps rather than truncates: IDs often differ only in their last characters. */
export function SampleTitle({ sample }: { sample: Sample }): ReactElement {
  return (
    <Row style={styles.row}>
      <AppText variant="heading" style={styles.sampleId}>
        {sample.sampleId}
      </AppText>
      <SampleTags sample={sample} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexWrap: 'wrap', rowGap: 0 },
  sampleId: { flexShrink: 1 },
});
