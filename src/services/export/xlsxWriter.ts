import type { Style, Workbook } from 'exceljs';

import { yieldToEventLoop } from '@/services/archive/eventLoop';
import { writeToFile } from '@/services/archive/fileOutput';
import type { ServiceContext } from '@/services/serviceContext';
import type { ExportTask } from '@/types/export.types';
import { formatUtcOffset, toWallClockDate } from '@/utils/localTime';

import { escapeCellText } from './escaping';
import { PHOTO_FIELDS, SAMPLE_FIELDS, type ExportField, type FieldKind } from './exportFields';
import { mapSampleBatches } from './sampleBatches';

// Compression is most of the cost of a workbook; level 1 is the fastest that compresses.
const COMPRESSION_LEVEL = 1;

// A number or date wider than its column shows as "####".
const COLUMN_WIDTHS: Record<FieldKind, number> = { text: 18, degrees: 13, metres: 12, count: 12, time: 26 };

const NUMBER_FORMATS: Record<FieldKind, string> = {
  text: 'General',
  degrees: '0.000000',
  metres: '0.0',
  count: '0',
  time: 'yyyy-mm-dd hh:mm',
};

/** Adds a sheet with a header row, and returns a function that appends one row to it. */
function addSheet<Row>(
  workbook: Workbook,
  sheetName: string,
  fields: readonly ExportField<Row>[],
): (row: Row) => void {
  const sheet = workbook.addWorksheet(sheetName);
  sheet.columns = fields.map((field) => ({ header: field.columnName, width: COLUMN_WIDTHS[field.kind] }));
  sheet.getRow(1).font = { bold: true };

  // exceljs serialises each distinct style object, so cells with one number format share one.
  const styles = new Map<string, Partial<Style>>();
  function getStyle(numFmt: string): Partial<Style> {
    const style = styles.get(numFmt) ?? { numFmt };
    styles.set(numFmt, style);
    return style;
  }

  return (row) => {
    const sheetRow = sheet.addRow([]);
    fields.forEach((field, fieldIndex) => {
      const value = field.getValue(row);
      if (value === null) return;
      const cell = sheetRow.getCell(fieldIndex + 1);
      if (typeof value === 'object') {
        // A date cell has no zone and exceljs writes UTC fields, so the offset is a literal in the format.
        cell.value = toWallClockDate(value.isoTime, value.offsetMinutes);
        cell.style = getStyle(`${NUMBER_FORMATS.time} "${formatUtcOffset(value.offsetMinutes)}"`);
      } else {
        cell.value = typeof value === 'string' ? escapeCellText(value) : value;
        cell.style = getStyle(NUMBER_FORMATS[field.kind]);
      }
    });
  };
}

export async function writeXlsx(context: ServiceContext, task: ExportTask): Promise<void> {
  // The default browser build replaces the global Promise; the bare build has no polyfills.
  const excel = await import('exceljs/dist/exceljs.bare.min.js');
  const workbook = new excel.Workbook();
  workbook.creator = 'Lithopin';
  const appendSample = addSheet(workbook, 'Samples', SAMPLE_FIELDS);
  const appendPhoto = addSheet(workbook, 'Photos', PHOTO_FIELDS);

  await mapSampleBatches(task, (batch) => {
    for (const sample of batch) {
      appendSample(sample);
      for (const photo of sample.photos) appendPhoto({ sampleId: sample.sampleId, photo });
    }
  });

  task.onProgress({ stage: 'finishing' });
  await yieldToEventLoop();
  const buffer = await workbook.xlsx.writeBuffer({
    zip: { compression: 'DEFLATE', compressionOptions: { level: COMPRESSION_LEVEL } },
  });
  await writeToFile(context.fileStorage, task.outputPath, (writer) => writer.write(new Uint8Array(buffer)));
}
