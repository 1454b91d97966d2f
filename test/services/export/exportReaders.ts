import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';

import { runExport } from '@/services/export/exportService';

export function buildRequest(project, overrides = {}) {
  return { projectId: project.id, format: 'kmz', includePhotos: true, from: null, to: null, ...overrides };
}

/** Runs an export that must succeed, and returns its file with the bytes. */
export async function exportFile({ context, project }, overrides = {}) {
  const result = await runExport(context, buildRequest(project, overrides), () => {});
  if (result.status !== 'done') throw new Error(`Export failed: ${result.error}`);
  return { ...result.file, bytes: await context.fileStorage.readFile(result.file.path) };
}

// xmldom accepts characters that XML 1.0 forbids.
const INVALID_XML_CHARACTER = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;

export function parseXml(text) {
  if (INVALID_XML_CHARACTER.test(text)) throw new Error('The document has a character that XML forbids');
  const errorHandler = (_level, message) => {
    throw new Error(message);
  };
  return new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
}

export function findElements(node, tagName) {
  return Array.from(node.getElementsByTagName(tagName));
}

/** Parses the well-formed HTML that the exports write, with each <br/> as a line break. */
export function parseHtml(html) {
  return parseXml(`<root>${html.replace('<!DOCTYPE html>', '').replaceAll('<br/>', '\n')}</root>`);
}

/** The label and value rows under `node`, by label. */
function readFieldRows(node) {
  const rows = findElements(node, 'th').map((header) => [header.textContent, header.nextSibling.textContent]);
  return Object.fromEntries(rows);
}

export async function exportKmz(fixture, overrides = {}) {
  const file = await exportFile(fixture, { format: 'kmz', ...overrides });
  return { file, ...readKmz(file.bytes) };
}

export function readKmz(bytes) {
  const entries = unzipSync(bytes);
  const kml = parseXml(strFromU8(entries['doc.kml']));
  const placemarks = findElements(kml, 'Placemark').map((placemark) => {
    const balloon = parseHtml(findElements(placemark, 'description')[0].textContent);
    return {
      name: findElements(placemark, 'name')[0].textContent,
      coordinates: findElements(placemark, 'coordinates')[0].textContent,
      balloonRows: readFieldRows(balloon),
      imageSources: findElements(balloon, 'img').map((image) => image.getAttribute('src')),
      attributes: Object.fromEntries(
        findElements(placemark, 'Data').map((data) => [data.getAttribute('name'), data.textContent]),
      ),
    };
  });
  return { entries, kml, placemarks };
}

export async function exportPdf(fixture, overrides = {}) {
  const file = await exportFile(fixture, { format: 'pdf', ...overrides });
  const [cover, ...sectionElements] = findElements(parseHtml(strFromU8(file.bytes)), 'section');
  const sections = sectionElements.map((section) => ({
    heading: findElements(section, 'bdi')[0].textContent,
    text: section.textContent,
    rows: readFieldRows(section),
    imageSourceRows: findElements(section, 'tr')
      .map((row) => findElements(row, 'img').map((image) => image.getAttribute('src')))
      .filter((sources) => sources.length > 0),
  }));
  return { file, cover, sections };
}

/** Decodes the _xHHHH_ escapes of ECMA-376, as Excel does. */
export function decodeCellText(text) {
  return text.replace(/_x([0-9a-f]{4})_/gi, (_match, hex) => String.fromCharCode(parseInt(hex, 16)));
}

export async function exportXlsx(fixture, overrides = {}) {
  const file = await exportFile(fixture, { format: 'xlsx', ...overrides });
  return { file, ...readXlsx(file.bytes) };
}

export function readXlsx(bytes) {
  const entries = unzipSync(bytes);
  const readPart = (name) => parseXml(strFromU8(entries[`xl/${name}.xml`]));
  const strings = findElements(readPart('sharedStrings'), 'si').map((item) =>
    decodeCellText(item.textContent),
  );
  const styles = readPart('styles');
  const cellStyles = findElements(findElements(styles, 'cellXfs')[0], 'xf');

  function readCell(cell) {
    const text = findElements(cell, 'v')[0].textContent;
    const formatId = cellStyles[Number(cell.getAttribute('s'))].getAttribute('numFmtId');
    const format = findElements(styles, 'numFmt').find((item) => item.getAttribute('numFmtId') === formatId);
    return {
      value: cell.getAttribute('t') === 's' ? strings[Number(text)] : Number(text),
      numberFormat: format?.getAttribute('formatCode'),
      isFormula: findElements(cell, 'f').length > 0,
    };
  }

  function readSheet(sheetNumber) {
    const [header, ...rows] = findElements(readPart(`worksheets/sheet${sheetNumber}`), 'row');
    const columns = findElements(header, 'c').map((cell) => readCell(cell).value);
    const getColumn = (cell) => columns[cell.getAttribute('r').charCodeAt(0) - 'A'.charCodeAt(0)];
    const readRow = (row, select) =>
      Object.fromEntries(findElements(row, 'c').map((cell) => [getColumn(cell), select(readCell(cell))]));
    return {
      columns,
      cells: rows.map((row) => readRow(row, (cell) => cell)),
      rows: rows.map((row) => readRow(row, (cell) => cell.value)),
    };
  }

  const sheetNames = findElements(readPart('workbook'), 'sheet').map((sheet) => sheet.getAttribute('name'));
  return {
    sheetNames,
    samples: readSheet(1),
    photos: readSheet(2),
    plan: sheetNames.includes('Plan') ? readSheet(3) : undefined,
  };
}
