import type { Style, Workbook, Worksheet } from 'exceljs';

import { colors } from '@/theme/colors';
import { formatUtcOffset, toWallClockDate } from '@/utils/localTime';

import { escapeCellText } from './escaping';
import type { ExportField, FieldKind } from './exportFields';

// Widths are in characters. A number or date wider than its column shows as "####".
const DEFAULT_WIDTHS: Record<FieldKind, number> = { text: 16, degrees: 13, metres: 9, count: 9, time: 24 };
const WIDTHS_BY_COLUMN_NAME: Partial<Record<string, number>> = {
  Type: 11,
  Source: 11,
  Description: 40,
  Notes: 50,
  PlaceName: 30,
  File: 28,
};
// Room beside a header's text for its filter button.
const FILTER_BUTTON_WIDTH = 5;
const HEADER_HEIGHT_POINTS = 22;

const NUMBER_FORMATS: Record<FieldKind, string> = {
  text: 'General',
  degrees: '0.000000',
  metres: '0.0',
  count: '0',
  time: 'yyyy-mm-dd hh:mm',
};

function toArgbColor(hexColor: string): { argb: string } {
  return { argb: `FF${hexColor.slice(1)}` };
}

const HEADER_STYLE: Partial<Style> = {
  font: { name: 'Calibri', size: 11, bold: true, color: toArgbColor(colors.textOnPrimary) },
  fill: { type: 'pattern', pattern: 'solid', fgColor: toArgbColor(colors.primary) },
  border: { bottom: { style: 'medium', color: toArgbColor(colors.accent) } },
  alignment: { vertical: 'middle' },
};

function getColumnWidth<Row>({ columnName, kind }: ExportField<Row>): number {
  const contentWidth = WIDTHS_BY_COLUMN_NAME[columnName] ?? DEFAULT_WIDTHS[kind];
  return Math.max(contentWidth, columnName.length + FILTER_BUTTON_WIDTH);
}

/** The header row and the first column stay in view, on screen and on every printed page. */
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
  headerRow.eachCell((cell) => {
    cell.style = HEADER_STYLE;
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

  // exceljs serialises each distinct style object, so cells with one number format share one.
  const styles = new Map<string, Partial<Style>>();
  function getStyle(numFmt: string): Partial<Style> {
    const style = styles.get(numFmt) ?? { numFmt, alignment: { vertical: 'top', wrapText: true } };
    styles.set(numFmt, style);
    return style;
  }

  function appendRow(row: Row): void {
    const sheetRow = sheet.getRow(sheet.rowCount + 1);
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
  }

  return (rows) => {
    rows.forEach(appendRow);
    sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: sheet.rowCount, column: fields.length } };
  };
}
