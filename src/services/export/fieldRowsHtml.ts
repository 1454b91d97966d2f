import type { ExportSample } from '@/types/export.types';
import type { ExportField } from '@/types/exportField.types';

import { escapeHtml } from './escaping';
import { formatDisplayValue } from './exportFields';

/** One label and value table row for each of `fields` that has a value. */
export function renderFieldRows(fields: readonly ExportField<ExportSample>[], sample: ExportSample): string {
  return fields
    .map((field) => {
      const text = formatDisplayValue(field, sample);
      return text && `<tr><th align="left">${field.label}</th><td dir="auto">${escapeHtml(text)}</td></tr>`;
    })
    .join('');
}
