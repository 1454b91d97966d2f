// Vertical tab and form feed are line breaks in pasted text, and XML 1.0 cannot hold them.
const LINE_BREAKS = /\r\n?|[\v\f]/g;
const UNPRINTABLE_CHARACTERS = /[\x00-\x08\x0e-\x1f\x7f\ufffe\uffff]/g;

const XML_REPLACEMENTS: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
// Google Earth substitutes "$[name]" and similar entities in a balloon's HTML.
const HTML_REPLACEMENTS: Record<string, string> = { ...XML_REPLACEMENTS, $: '&#36;', '\n': '<br/>' };

/** Makes every line break "\n" and removes control characters. */
export function normalizeText(text: string): string {
  return text.replace(LINE_BREAKS, '\n').replace(UNPRINTABLE_CHARACTERS, '');
}

/** For XML element content. */
export function escapeXml(text: string): string {
  return normalizeText(text).replace(/[&<>"]/g, (character) => XML_REPLACEMENTS[character] ?? character);
}

/** For HTML element content. The result never contains "]]>", so it is also safe inside CDATA. */
export function escapeHtml(text: string): string {
  return normalizeText(text).replace(/[&<>"$\n]/g, (character) => HTML_REPLACEMENTS[character] ?? character);
}

/** For a text cell. exceljs escapes XML itself, but not "_x000D_", which Excel decodes as a character. */
export function escapeCellText(text: string): string {
  return normalizeText(text).replace(/_(?=x[0-9a-fA-F]{4}_)/g, '_x005F_');
}

/** Reduces `text` to ASCII letters, digits, "_", "." and "-". Returns `fallback` when nothing remains. */
export function escapeFileName(text: string, fallback: string): string {
  const fileName = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-')
    .replace(/^[.-]+|[.-]+$/g, '');
  return fileName || fallback;
}
