import { parseCoordinate } from '@/services/location/coordinateParser';
import { parseEasting, parseNorthing, parseUtmZone } from '@/services/location/utmParser';
import type { CoordinateAxis, Coordinates, UtmZone } from '@/types/geo.types';
import type { ParseResult } from '@/types/validation.types';
import { HEMISPHERE_LETTERS } from '@/utils/coordinateFormat';
import { convertFromUtm } from '@/utils/utm';

import { normalizeColumnName } from './columnNames';
import type { ColumnMapping, PlanTable } from './planImport.types';

type PositionReader = (cells: string[]) => ParseResult<Coordinates>;

interface PositionColumns {
  columnNames: string[];
  xColumn: number;
  yColumn: number;
}

const MAX_QUOTED_LENGTH = 30;
// Only these are normalised: NFKC would also rewrite the marks º and ″.
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]+/g;
const SCIENTIFIC_NOTATION_PATTERN = /^[+-]?\d+([.,]\d+)?e[+-]\d+$/i;
// Narrow on purpose: "s_lat", "Lat (D M S)" and "Longitude (west negative)" name no hemisphere.
const NEGATIVE_HEADER_PATTERNS = {
  lat: /^lat\w*( deg| degrees| decimal| dd)* (s|south)( wgs)?$|^south lat/,
  lon: /^l\w+( deg| degrees| decimal| dd)* (w|west)( wgs)?$|^west lon/,
};

function getNumberText(cells: string[], column: number): string {
  const text = (cells[column] ?? '').replace(FULL_WIDTH_PATTERN, (characters) =>
    characters.normalize('NFKC'),
  );
  return SCIENTIFIC_NOTATION_PATTERN.test(text) ? Number(text.replace(',', '.')).toFixed(12) : text;
}

function describeCellError(error: string, text: string): { error: string } {
  const quotedText = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return { error: text === '' ? error : `${error}. It is “${quotedText}”` };
}

/** "W" for a column named "Longitude (W)", whose unsigned values are west. */
function getHeaderLetter(columnName: string | undefined, axis: CoordinateAxis): string {
  // "W84" abbreviates WGS84.
  const name = normalizeColumnName((columnName ?? '').replace(/W84/i, ''));
  return NEGATIVE_HEADER_PATTERNS[axis].test(name) ? HEMISPHERE_LETTERS[axis].negative : '';
}

function createDegreesReader({ columnNames, xColumn, yColumn }: PositionColumns): PositionReader {
  const columns = { lat: yColumn, lon: xColumn };
  const headerLetters = {
    lat: getHeaderLetter(columnNames[yColumn], 'lat'),
    lon: getHeaderLetter(columnNames[xColumn], 'lon'),
  };

  function readAxis(cells: string[], axis: CoordinateAxis, hasLetterCells: boolean): ParseResult<number> {
    const text = getNumberText(cells, columns[axis]);
    const letter = hasLetterCells ? cells[columns[axis] + 1] : headerLetters[axis];
    const needsLetter = letter !== '' && text !== '' && !/[NSEW]/i.test(text);
    const result = parseCoordinate(needsLetter ? `${text} ${letter}` : text, axis);
    return result.error === undefined ? result : describeCellError(result.error, text);
  }

  return (cells) => {
    // 36.45, N, 109.16, W: each coordinate has its hemisphere in the next cell.
    const hasLetterCells =
      /^[NS]$/i.test(cells[yColumn + 1] ?? '') && /^[EW]$/i.test(cells[xColumn + 1] ?? '');
    const lat = readAxis(cells, 'lat', hasLetterCells);
    if (lat.error !== undefined) return lat;
    const lon = readAxis(cells, 'lon', hasLetterCells);
    if (lon.error !== undefined) return lon;
    if (lat.value === 0 && lon.value === 0)
      return { error: 'Position is 0, 0, which stands for no position' };
    return { value: { lat: lat.value, lon: lon.value } };
  };
}

/** A plain "Zone" counts only beside the coordinates: elsewhere it is usually a part of the site. */
function findZoneColumn({ columnNames, xColumn, yColumn }: PositionColumns): number {
  return columnNames.map(normalizeColumnName).findIndex((name, column) => {
    const isAdjacent = Math.abs(column - xColumn) === 1 || Math.abs(column - yColumn) === 1;
    return /^utm ?zone$/.test(name) || (name === 'zone' && isAdjacent);
  });
}

function createUtmReader(columns: PositionColumns, utmZone: UtmZone): PositionReader {
  const zoneColumn = findZoneColumn(columns);
  return (cells) => {
    const rowZone = /^\d+/.exec(cells[zoneColumn] ?? '')?.[0];
    if (rowZone && Number(rowZone) !== utmZone.zone)
      return { error: `Is in zone ${rowZone}, not ${utmZone.zone}` };
    const eastingText = getNumberText(cells, columns.xColumn);
    const easting = parseEasting(eastingText);
    if (easting.error !== undefined) return describeCellError(easting.error, eastingText);
    const northingText = getNumberText(cells, columns.yColumn);
    const northing = parseNorthing(northingText, utmZone.hemisphere);
    if (northing.error !== undefined) return describeCellError(northing.error, northingText);
    return { value: convertFromUtm({ ...utmZone, easting: easting.value, northing: northing.value }) };
  };
}

/** Requires a `mapping` for which findMappingQuestion returns null. */
export function createPositionReader({ columnNames }: PlanTable, mapping: ColumnMapping): PositionReader {
  const { format, xColumn, yColumn, hemisphere } = mapping;
  if (xColumn !== null && yColumn !== null) {
    const columns = { columnNames, xColumn, yColumn };
    if (format === 'degrees') return createDegreesReader(columns);
    const zone = parseUtmZone(mapping.zoneText).value;
    if (zone !== undefined && hemisphere !== null) return createUtmReader(columns, { zone, hemisphere });
  }
  throw new Error(`createPositionReader requires a complete mapping; received ${JSON.stringify(mapping)}`);
}
