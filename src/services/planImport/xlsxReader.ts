import { Workbook, type CellValue, type Row, type Worksheet } from 'exceljs/dist/exceljs.bare.min.js';

import { createEventLoopYielder } from '@/services/archive/eventLoop';
import { throwIfCancelled, type JobControl } from '@/services/jobs';
import { cleanText } from '@/utils/text';

import { PlanRefusedError } from './importErrors';
import type { PlanContent, PlanTable, TableRow } from './planImport.types';
import { buildSheetTable, countFilledCells } from './sheetTable';

const EXCEL_SIGNIFICANT_DIGITS = 15;
// 000, or "SS-"000 with literal text in front.
const PADDED_FORMAT_PATTERN = /^(?:"([^"]*)")?(0+)$/;
// exceljs expands these ranges cell by cell, and one can cover a whole column.
const IGNORED_NODES = ['dataValidations', 'conditionalFormatting'];

function formatNumber(value: number, numberFormat: string | undefined): string {
  const [, prefix = '', zeros] = PADDED_FORMAT_PATTERN.exec(numberFormat ?? '') ?? [];
  return zeros && Number.isInteger(value) && value >= 0
    ? prefix + String(value).padStart(zeros.length, '0')
    : String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
}

/** A formula gives its stored result, a hyperlink its text, and an error such as #N/A no text. */
function formatCellValue(value: CellValue, numberFormat: string | undefined): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return formatNumber(value, numberFormat);
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  if ('hyperlink' in value) return formatCellValue(value.text, numberFormat);
  return 'result' in value ? formatCellValue(value.result, numberFormat) : '';
}

function readRow(row: Row): TableRow {
  const cells = Array<string>(row.cellCount).fill('');
  row.eachCell((cell, columnNumber) => {
    // exceljs repeats the value of a merged range in each of its cells.
    if (cell.master === cell) cells[columnNumber - 1] = cleanText(formatCellValue(cell.value, cell.numFmt));
  });
  return { rowNumber: row.number, cells };
}

async function readSheet(sheet: Worksheet, control: JobControl): Promise<PlanTable | null> {
  const sheetRows: Row[] = [];
  sheet.eachRow((row) => sheetRows.push(row));
  const rows: TableRow[] = [];
  const yieldIfDue = createEventLoopYielder();
  for (const sheetRow of sheetRows) {
    throwIfCancelled(control.signal);
    const row = readRow(sheetRow);
    if (countFilledCells(row) > 0) rows.push(row);
    await yieldIfDue();
  }
  return buildSheetTable(sheet.name, rows);
}

export async function readXlsx(bytes: Uint8Array, control: JobControl): Promise<PlanContent> {
  const workbook = new Workbook();
  try {
    await workbook.xlsx.load(new Uint8Array(bytes).buffer, { ignoreNodes: IGNORED_NODES });
  } catch (error) {
    throw new PlanRefusedError('damaged', error);
  }
  const tables: PlanTable[] = [];
  for (const sheet of workbook.worksheets) {
    const table =
      sheet.state === 'hidden' || sheet.state === 'veryHidden' ? null : await readSheet(sheet, control);
    if (table) tables.push(table);
  }
  return { tables };
}
