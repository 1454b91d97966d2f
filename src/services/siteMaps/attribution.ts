import { cleanOptionalText } from '@/utils/text';

const MAX_ATTRIBUTION_LENGTH = 500;
const MAX_CODE_POINT = 0x10ffff;

const NAMED_ENTITIES = new Map(
  Object.entries({
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    apos: "'",
    nbsp: ' ',
    copy: '©',
    reg: '®',
    ndash: '–',
    mdash: '—',
  }),
);

/** `name` is the text between "&" and ";". An unknown `entity` is returned unchanged. */
function decodeEntity(entity: string, name: string): string {
  if (!name.startsWith('#')) return NAMED_ENTITIES.get(name) ?? entity;
  const codePoint = Number(name.replace('#', '0'));
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}

/** Tile files hold their attribution as HTML. Null when `html` is not text, or is blank. */
export function toPlainAttribution(html: unknown): string | null {
  if (typeof html !== 'string') return null;
  const text = html
    .replace(/<br\s*\/?>/gi, ' ')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/&(#?\w+);/g, decodeEntity)
    .replace(/\s+/g, ' ');
  return cleanOptionalText(Array.from(text).slice(0, MAX_ATTRIBUTION_LENGTH).join(''));
}
