import type { Alignment, Style, Workbook, Worksheet } from 'exceljs';

import { colors } from '@/theme/colors';
import type { ExportField, FieldKind } from '@/types/exportField.types';
import { formatUtcOffset, toWallClockDate } from '@/utils/localTime';

import { escapeCellText } from './escaping';

// Widths are in characters. A number or date wider than its column shows as "####".
const DEFAULT_WIDTHS: Record<FieldKind, number> = {
  text: 16,
  degrees: 13,
  metres: 11,
  number: 11,
  count: 10,
  time: 26,
};
const WIDTHS_BY_COLUMN_NAME: Partial<Record<string, number>> = {
  Type: 11,
  Source: 11,
  Description: 40,
  Notes: 50,
  PlaceName: 34,
  File: 28,
};
// Room beside a header's text for its filter button.
const FILTER_BUTTON_WIDTH = 5;
const FILTER_BUTTON_INDENT = 2;
const HEADER_HEIGHT_POINTS = 22;
const LINE_HEIGHT_POINTS = 15;
const MAX_ROW_HEIGHT_POINTS = 409;
// The share of a column's width that text fills, after the indent and the breaks at word boundaries.
const LINE_FILL_RATIO = 0.95;
const DOUBLE_WIDTH_CHARACTERS = /[\u2e80-\ud7ff\uff00-\uff60]/g;

const NUMBER_FORMATS: Record<FieldKind, string> = {
  text: 'General',
  degrees: '0.000000',
  metres: '0.0',
  number: '0.00#',
  count: '0',
  time: 'yyyy-mm-dd hh:mm',
};

// The indent separates text from a right-aligned number in the previous column.
const ALIGNMENTS: Record<FieldKind, Partial<Alignment>> = {
  text: { horizontal: 'left', indent: 1, wrapText: true },
  degrees: { horizontal: 'right' },
  metres: { horizontal: 'right' },
  number: { horizontal: 'right' },
  count: { horizontal: 'right' },
  time: { horizontal: 'left', indent: 1 },
};

function toArgbColor(hexColor: string): { argb: string } {
  return { argb: `FF${hexColor.slice(1)}` };
}

const HEADER_STYLE: Partial<Style> = {
  font: { name: 'Calibri', size: 11, bold: true, color: toArgbColor(colors.textOnPrimary) },
  fill: { type: 'pattern', pattern: 'solid', fgColor: toArgbColor(colors.primary) },
  border: { bottom: { style: 'medium', color: toArgbColor(colors.accent) } },
};

function getColumnWidth<Row>({ columnName, kind }: ExportField<Row>): number {
  const contentWidth = WIDTHS_BY_COLUMN_NAME[columnName] ?? DEFAULT_WIDTHS[kind];
  return Math.max(contentWidth, columnName.length + FILTER_BUTTON_WIDTH);
}

function estimateLineCount(text: string, columnWidth: number): number {
  return text
    .replace(DOUBLE_WIDTH_CHARACTERS, '  ')
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / (columnWidth * LINE_FILL_RATIO))), 0);
}

/** The header row and the first column are frozen, and the header row repeats on every printed page. */
function createSheet<Row>(
  workbook: Workbook,
  sheetName: string,
  fields: readonly ExportField<Row>[],
): Worksheet {
  const sheet = workbook.addWorksheet(sheetName, {
    views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0, printTitlesRow: '1:1' },
  });
  sheet.columns = fields.map((field) => ({ header: field.columnName, width: getColumnWidth(field) }));
  const headerRow = sheet.getRow(1);
  headerRow.height = HEADER_HEIGHT_POINTS;
  fields.forEach(({ kind }, fieldIndex) => {
    headerRow.getCell(fieldIndex + 1).style = {
      ...HEADER_STYLE,
      alignment: {
        ...ALIGNMENTS[kind],
        vertical: 'middle',
        indent: ALIGNMENTS[kind].indent ?? FILTER_BUTTON_INDENT,
      },
    };
  });
  return sheet;
}

/** Adds a sheet with one column per field, and returns a function that appends rows to it. */
export function addSheet<Row>(
  workbook: Workbook,
  sheetName: string,
  fields: readonly ExportField<Row>[],
): (rows: readonly Row[]) => void {
  const sheet = createSheet(workbook, sheetName, fields);
  const columns = fields.map((field) => ({ field, width: getColumnWidth(field) }));

  // exceljs serialises each distinct style object, so cells with one number format share one.
  const styles = new Map<string, Partial<Style>>();
  function getStyle(kind: FieldKind, numFmt: string = NUMBER_FORMATS[kind]): Partial<Style> {
    const style = styles.get(numFmt) ?? { numFmt, alignment: { ...ALIGNMENTS[kind], vertical: 'top' } };
    styles.set(numFmt, style);
    return style;
  }

  function appendRow(row: Row): void {
    const sheetRow = sheet.getRow(sheet.rowCount + 1);
    let lineCount = 1;
    columns.forEach(({ field, width }, fieldIndex) => {
      const value = field.getValue(row);
      if (value === null) return;
      const cell = sheetRow.getCell(fieldIndex + 1);
      if (typeof value === 'object') {
        // A date cell has no zone and exceljs writes UTC fields, so the offset is a literal in the format.
        cell.value = toWallClockDate(value.isoTime, value.offsetMinutes);
        cell.style = getStyle(field.kind, `${NUMBER_FORMATS.time} "${formatUtcOffset(value.offsetMinutes)}"`);
      } else {
        cell.value = typeof value === 'string' ? escapeCellText(value) : value;
        cell.style = getStyle(field.kind);
        if (typeof value === 'string') lineCount = Math.max(lineCount, estimateLineCount(value, width));
      }
    });
    // LibreOffice does not fit rows to wrapped text when it opens a file, and would show only the first line.
    if (lineCount > 1) sheetRow.height = Math.min(lineCount * LINE_HEIGHT_POINTS, MAX_ROW_HEIGHT_POINTS);
  }

  return (rows) => {
    rows.forEach(appendRow);
    sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: sheet.rowCount, column: fields.length } };
  };
}
