import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ChoiceChips, listChoices } from '@/components/common/ChoiceChips';
import { FieldMessage } from '@/components/common/FieldMessage';
import { Row } from '@/components/common/Row';
import { SwitchRow } from '@/components/common/SwitchRow';
import { FORMAT_DEFINITIONS } from '@/services/export/exportFormats';
import { REFUSAL_MESSAGES } from '@/services/export/exportPlan';
import type { ExportOptions, RangeMode } from '@/stores/exportStore';
import { spacing } from '@/theme/metrics';
import type { ExportPlan } from '@/types/export.types';
import { formatCount } from '@/utils/text';

import { DateField } from './DateField';
import { FormatCards } from './FormatCards';

const RANGE_CHOICES = listChoices<RangeMode>({ all: 'All dates', today: 'Today', custom: 'Choose…' });

interface ExportOptionsFormProps {
  options: ExportOptions;
  plan: ExportPlan;
  isDisabled: boolean;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportOptionsForm({
  options,
  plan,
  isDisabled,
  onChange,
}: ExportOptionsFormProps): ReactElement {
  const { format, includePhotos, hasSmallPhotos, rangeMode, customRange } = options;
  const { photoSupport } = FORMAT_DEFINITIONS[format];
  const isRangeInvalid = plan.refusal === 'invalidRange';
  return (
    <View collapsable={false} aria-disabled={isDisabled} style={[styles.form, isDisabled && styles.disabled]}>
      <FormatCards value={format} onChange={(value) => onChange({ format: value })} />
      {photoSupport !== 'none' && (
        <Card>
          <SwitchRow
            label="Include photos"
            description={formatCount(plan.photoCount, 'photo')}
            value={includePhotos}
            onChange={(value) => onChange({ includePhotos: value })}
          />
          {includePhotos && photoSupport === 'originalOrThumbnail' && (
            <SwitchRow
              label="Small photos"
              description="For a file that fits in an email"
              value={hasSmallPhotos}
              onChange={(value) => onChange({ hasSmallPhotos: value })}
            />
          )}
        </Card>
      )}
      <ChoiceChips
        label="Date range"
        choices={RANGE_CHOICES}
        value={rangeMode}
        onChange={(value) => onChange({ rangeMode: value })}
      />
      {rangeMode === 'custom' && (
        <Row>
          <DateField
            label="From"
            value={customRange.from}
            isInvalid={isRangeInvalid}
            onChange={(from) => onChange({ customRange: { ...customRange, from } })}
          />
          <DateField
            label="To"
            value={customRange.to}
            isInvalid={isRangeInvalid}
            onChange={(to) => onChange({ customRange: { ...customRange, to } })}
          />
        </Row>
      )}
      {isRangeInvalid && <FieldMessage message={REFUSAL_MESSAGES.invalidRange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  disabled: { opacity: 0.6, pointerEvents: 'none' },
});
