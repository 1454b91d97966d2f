import type { ReactElement } from 'react';

import { Tag } from '@/components/common/Tag';
import { QC_ROLE_LABELS, SAMPLE_TYPE_LABELS } from '@/services/samples/sampleLabels';
import { colors, sampleTypeColors } from '@/theme/colors';
import type { Sample } from '@/types/sample.types';

export function SampleTags({ sample }: { sample: Sample }): ReactElement {
  return (
    <>
      <Tag label={SAMPLE_TYPE_LABELS[sample.type]} color={sampleTypeColors[sample.type]} />
      {sample.qcRole !== 'primary' && (
        <Tag isOutlined label={QC_ROLE_LABELS[sample.qcRole]} color={colors.text} />
      )}
    </>
  );
}
