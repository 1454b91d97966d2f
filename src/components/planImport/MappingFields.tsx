import { useMemo, type ReactElement } from 'react';

import { ChoiceChips, listChoices } from '@/components/common/ChoiceChips';
import { TextField, VERBATIM_INPUT } from '@/components/common/TextField';
import { HEMISPHERE_LABELS, parseUtmZone } from '@/services/location/utmParser';
import {
  AXIS_FIELDS,
  AXIS_LABELS,
  detectPositionColumns,
  getFirstValue,
} from '@/services/planImport/columnMapping';
import { FEATURE_POSITION_COLUMNS, hasFixedPositionColumns } from '@/services/planImport/featureTable';
import type { ColumnMapping, CoordinateFormat, PlanTable } from '@/services/planImport/planImport.types';
import { formatCount } from '@/utils/text';

import { SelectField, type SelectOption } from './SelectField';

const FORMAT_CHOICES = listChoices<CoordinateFormat>({ degrees: 'Degrees', utm: 'UTM metres' });
const HEMISPHERE_CHOICES = listChoices(HEMISPHERE_LABELS);
const GENERATED_ID_OPTION = { value: 'generated', label: 'Number the points' } as const;
const MAX_EXAMPLE_LENGTH = 60;

interface MappingFieldsProps {
  table: PlanTable;
  mapping: ColumnMapping;
  generatedIdCount: number;
  onChange: (changes: Partial<ColumnMapping>) => void;
}

/** Each column with its first value as an example. */
function listColumnOptions(table: PlanTable): SelectOption<number>[] {
  return table.columnNames
    .map((label, column) => ({
      value: column,
      label,
      description: getFirstValue(table, column)?.slice(0, MAX_EXAMPLE_LENGTH),
    }))
    .filter(({ description }) => description !== undefined)
    .filter(({ value }) => !hasFixedPositionColumns(table) || value >= FEATURE_POSITION_COLUMNS.length);
}

export function MappingFields({
  table,
  mapping,
  generatedIdCount,
  onChange,
}: MappingFieldsProps): ReactElement {
  const columnOptions = useMemo(() => listColumnOptions(table), [table]);
  const { format, idPrefix, zoneText } = mapping;
  return (
    <>
      <SelectField<number | 'generated'>
        label="Point ID"
        options={[...columnOptions, GENERATED_ID_OPTION]}
        value={mapping.idColumn}
        onChange={(idColumn) => onChange({ idColumn })}
      />
      {generatedIdCount > 0 && (
        <TextField
          {...VERBATIM_INPUT}
          label={`ID prefix for ${formatCount(generatedIdCount, 'point')} with no name`}
          hint={`Numbered by their order among the file’s points: the third would be ${idPrefix}3.`}
          autoCapitalize="characters"
          value={idPrefix}
          onChangeText={(text) => onChange({ idPrefix: text })}
        />
      )}
      {!hasFixedPositionColumns(table) && (
        <>
          <ChoiceChips
            label="Coordinates (WGS84)"
            choices={FORMAT_CHOICES}
            value={format}
            onChange={(value) => value !== format && onChange(detectPositionColumns(table, value))}
          />
          {format === 'utm' && (
            <>
              <TextField
                {...VERBATIM_INPUT}
                label="Zone"
                keyboardType="number-pad"
                placeholder="1 to 60"
                value={zoneText}
                error={zoneText === '' ? undefined : parseUtmZone(zoneText).error}
                onChangeText={(text) => onChange({ zoneText: text })}
              />
              <ChoiceChips
                label="Hemisphere"
                choices={HEMISPHERE_CHOICES}
                value={mapping.hemisphere}
                onChange={(hemisphere) => onChange({ hemisphere })}
              />
            </>
          )}
          {format &&
            AXIS_FIELDS[format].map((field) => (
              <SelectField
                key={field}
                label={AXIS_LABELS[format][field]}
                options={columnOptions}
                value={mapping[field]}
                onChange={(column) => onChange({ [field]: column })}
              />
            ))}
        </>
      )}
    </>
  );
}
