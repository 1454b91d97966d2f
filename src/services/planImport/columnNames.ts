import type { CoordinateFormat } from './planImport.types';

type CoordinateRole = 'lat' | 'lon' | 'easting' | 'northing' | 'x' | 'y';

// Each pattern is tested against the output of normalizeColumnName.
const ROLE_PATTERNS: Record<CoordinateRole, RegExp> = {
  lat: /\b(dec|decimal|gps)?(lat|latitude?|latitudine|breite|breitengrad)(dd|deg|wgs)?\b/,
  lon: /\b(dec|decimal|gps)?(lon|long|lng|longitude?|longitudine|lange|langengrad)(dd|deg|wgs)?\b/,
  easting: /\b(utm)?(eastings?|rechtswert)\b|^(utm ?)?(e|east|m e)( utm)?( m)?$/,
  northing: /\b(utm)?(northings?|hochwert)\b|^(utm ?)?(n|north|m n)( utm)?( m)?$/,
  x: /^((point|utm|coord|gps) ?)?x( ?(coord|coordinate|utm|m|deg|dd))*$/,
  y: /^((point|utm|coord|gps) ?)?y( ?(coord|coordinate|utm|m|deg|dd))*$/,
};

// Best first.
const ID_PATTERNS = [
  /^(sample|point) ?(id|no|number|name|code)$/,
  /^(site|station|location|waypoint) ?(id|no|number|name|code)$/,
  /^id$/,
  /^(name|label|title|ident|nom|nombre)$/,
  /^(sample|point|site|station|location|waypoint|code|no|nr|number)$/,
  /\bid\b|^(lab|hole|object|f)id$|\blabid$/,
];

/** Lower-case words without accents, digits or punctuation: "Lat_WGS84 (°)" becomes "lat wgs". */
export function normalizeColumnName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

function findMatchingColumns(normalizedNames: string[], pattern: RegExp): number[] {
  return normalizedNames.flatMap((name, index) => (pattern.test(name) ? [index] : []));
}

/** Best first. */
export function findIdColumns(names: string[]): number[] {
  const normalizedNames = names.map(normalizeColumnName);
  return ID_PATTERNS.flatMap((pattern) => findMatchingColumns(normalizedNames, pattern));
}

export interface CoordinateCandidates {
  /** Null for X and Y, whose names do not give the unit. */
  format: CoordinateFormat | null;
  xColumns: number[];
  yColumns: number[];
}

const ROLE_PAIRS = [
  { format: 'degrees', x: 'lon', y: 'lat' },
  { format: 'utm', x: 'easting', y: 'northing' },
  { format: null, x: 'x', y: 'y' },
] as const;

/** The pairs of coordinates that `names` has in separate columns, best first. */
export function listCoordinateCandidates(names: string[]): CoordinateCandidates[] {
  const normalizedNames = names.map(normalizeColumnName);
  return ROLE_PAIRS.map(({ format, x, y }) => ({
    format,
    xColumns: findMatchingColumns(normalizedNames, ROLE_PATTERNS[x]),
    yColumns: findMatchingColumns(normalizedNames, ROLE_PATTERNS[y]),
  })).filter(({ xColumns, yColumns }) => xColumns.some((x) => yColumns.some((y) => x !== y)));
}

/** "A" for index 0, "AA" for 26. */
export function formatColumnLetter(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatColumnLetter(Math.floor(index / 26) - 1) + letter;
}
