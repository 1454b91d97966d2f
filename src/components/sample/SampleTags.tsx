import type { ReactElement } from 'react';

import { Tag } from '@/components/common/Tag';
import { SAMPLE_TYPE_LABELS } from '@/services/samples/sampleLabels';
import { sampleTypeColors } from '@/theme/colors';
import type { Sample } from '@/types/sample.types';

export function SampleTags({ sample }: { sample: Sample }): ReactElement {
  return <Tag label={SAMPLE_TYPE_LABELS[sample.type]} color={sampleTypeColors[sample.type]} />;
}
