/** The form in which IDs and search text are compared. SQLite folds only ASCII case, so this runs in JavaScript. */
export function normalizeKey(text: string): string {
  // toLowerCase picks the final sigma by context, which would break substring matches.
  return text.trim().normalize('NFC').toLowerCase().replaceAll('ς', 'σ');
}

// No run of digits is longer than a whole sample ID.
const SORTED_NUMBER_LENGTH = 40;

/** A key whose plain text order is the natural order of `text`: SS-9 before SS-10. */
export function buildNaturalSortKey(text: string): string {
  return normalizeKey(text).replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_LENGTH, '0'));
}

/** Trims typed text and removes NUL, at which iOS truncates bound SQL text. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

export function cleanOptionalText(text: string): string | null {
  return cleanText(text) || null;
}

/** Counts code points, so that an emoji or a rare CJK character counts as one. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 sample", "1,200 samples". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes < 999_500) return `${Math.max(1, Math.round(sizeBytes / 1e3))} kB`;
  if (sizeBytes < 9_950_000) return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  if (sizeBytes < 999_500_000) return `${Math.round(sizeBytes / 1e6)} MB`;
  return `${(sizeBytes / 1e9).toFixed(1)} GB`;
}

const MAX_LISTED_ITEM_COUNT = 8;

/** "A, B, C", or the first few "and 12 more". */
export function formatShortList(items: string[]): string {
  const unlistedCount = items.length - MAX_LISTED_ITEM_COUNT;
  const remainder = unlistedCount > 0 ? ` and ${formatInteger(unlistedCount)} more` : '';
  return items.slice(0, MAX_LISTED_ITEM_COUNT).join(', ') + remainder;
}
