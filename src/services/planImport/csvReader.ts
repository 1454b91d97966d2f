import { parse, type ParseResult, type Parser } from 'papaparse';

import { createEventLoopYielder } from '@/services/archive/eventLoop';
import { throwIfCancelled, type JobControl } from '@/services/jobs';
import { findMinimum } from '@/utils/arrays';
import { UserFacingError } from '@/utils/errors';
import { cleanText } from '@/utils/text';

import { checkPointCount } from './importLimits';
import type { PlanContent, TableRow } from './planImport.types';
import {
  HEADER_SEARCH_ROW_COUNT,
  buildSheetTable,
  countFilledCells,
  findCoordinateHeader,
} from './sheetTable';

// A tie goes to the earlier one: a comma may be a decimal mark.
const DELIMITERS = ['\t', ';', '|', ','];
const CHUNK_LENGTH = 64 * 1024;
// Excel hides this line, so it takes no row number.
const DELIMITER_LINE_PATTERN = /^"?sep=(.)"?\n/i;

function buildRows(records: string[][], firstRowNumber: number): TableRow[] {
  return records
    .map((record, index) => ({
      rowNumber: firstRowNumber + index,
      // ="007" is the formula that keeps leading zeros in Excel.
      cells: record.map((cell) => cleanText(cell.startsWith('="') ? cell.slice(2).replace(/"$/, '') : cell)),
    }))
    .filter((row) => countFilledCells(row) > 0);
}

/** Papa Parse's own guess counts fields per line, which a title row and decimal commas both defeat. */
function detectDelimiter(text: string): string | undefined {
  const leadingText = text.slice(0, CHUNK_LENGTH);
  return findMinimum(DELIMITERS, (delimiter) => {
    const { data } = parse<string[]>(leadingText, { delimiter, skipEmptyLines: 'greedy' });
    const rows = buildRows(data.slice(0, HEADER_SEARCH_ROW_COUNT), 1);
    const headerScore = findCoordinateHeader(rows) ? HEADER_SEARCH_ROW_COUNT : 0;
    return -(headerScore + rows.filter((row) => countFilledCells(row) > 1).length);
  });
}

function parseRows(text: string, delimiter: string | undefined, control: JobControl): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  const yieldIfDue = createEventLoopYielder();
  let nextRowNumber = 1;

  async function appendChunk({ data, errors: [error] }: ParseResult<string[]>): Promise<void> {
    throwIfCancelled(control.signal);
    if (error) {
      throw new UserFacingError(
        `Row ${nextRowNumber + (error.row ?? 0)} has a quotation mark (") that is not closed. Correct it and import the file again.`,
      );
    }
    for (const row of buildRows(data, nextRowNumber)) rows.push(row);
    nextRowNumber += data.length;
    checkPointCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    await yieldIfDue();
  }

  return new Promise((resolve, reject) => {
    parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: ParseResult<string[]>, parser: Parser) {
        parser.pause();
        appendChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

export async function readCsv(fileText: string, control: JobControl): Promise<PlanContent> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiterLine = DELIMITER_LINE_PATTERN.exec(text);
  const body = text.slice(delimiterLine?.[0].length ?? 0);
  const table = buildSheetTable(
    '',
    await parseRows(body, delimiterLine?.[1] ?? detectDelimiter(body), control),
  );
  if (!table) return { tables: [] };

  // An unquoted delimiter shifts every later cell: 36,45 would be read as latitude 36 and longitude 45.
  for (const row of table.rows) {
    if (row.cells.slice(table.columnNames.length).some((cell) => cell !== ''))
      row.error = 'Has more values than the header. Put quotes around a value that contains the separator';
  }
  return { tables: [table] };
}
