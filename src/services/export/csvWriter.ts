import { encodeUtf8 } from '@/services/archive/bytes';
import { writeToFile } from '@/services/archive/fileOutput';
import type { ServiceContext } from '@/services/serviceContext';
import type { ExportSample, ExportTask } from '@/types/export.types';

import { normalizeText } from './escaping';
import { getScalarValue } from './exportFields';
import { mapSampleBatches } from './sampleBatches';

type CsvRow = (string | number | null)[];

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
const ROW_TERMINATOR = '\r\n';
// papaparse prefixes matching strings with "'" and never tests numbers. Some spreadsheets skip leading whitespace.
const FORMULA_PREFIX = /^\s*[=+\-@]/;

function buildRow(sample: ExportSample, fields: ExportTask['fields']): CsvRow {
  return fields.map((field) => {
    const value = getScalarValue(field, sample);
    return typeof value === 'string' ? normalizeText(value) : value;
  });
}

export async function writeCsv({ fileStorage }: ServiceContext, task: ExportTask): Promise<void> {
  const { unparse } = await import('papaparse');
  const formatRows = (rows: CsvRow[]): string =>
    unparse(rows, {
      newline: ROW_TERMINATOR,
      escapeFormulae: FORMULA_PREFIX,
      quotes: (value: unknown) => typeof value === 'string',
    }) + ROW_TERMINATOR;

  await writeToFile(fileStorage, task.outputPath, async (writer) => {
    const header = task.fields.map((field) => field.columnName);
    await writer.write(encodeUtf8(BYTE_ORDER_MARK + formatRows([header])));
    await mapSampleBatches(task, (batch) =>
      writer.write(encodeUtf8(formatRows(batch.map((sample) => buildRow(sample, task.fields))))),
    );
  });
}
