import * as fc from 'fast-check';

import { escapeCellText, escapeHtml, escapeXml } from '@/services/export/escaping';

import { createTestContext } from '../../support/testContext';
import { decodeCellText, exportKmz, exportPdf, exportXlsx, parseHtml, parseXml } from './exportReaders';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const markup = fc.constantFrom(
  ...'& < > " \' ]]> &amp; <br/> $[name] _x000D_ _x005F x000D_ \n \t'.split(' '),
);
const printableText = fc
  .array(fc.oneof(markup, fc.string({ unit: 'grapheme', maxLength: 3 })), { minLength: 1 })
  .map((parts) => parts.join(''));
const controlCharacter = fc.constantFrom('\0', '\x01', '\v', '\f', '\r', '\x1f', '\ufffe', '\uffff');
const anyText = fc.array(fc.oneof(printableText, controlCharacter)).map((parts) => parts.join(''));

/** The sample's ID and notes as each output shows them. */
async function exportText(overrides) {
  const fixture = await createTestContext({ project: { name: 'R&D <north>', site: ']]> & <i>' } });
  await fixture.insertSample(overrides);
  const [placemark] = (await exportKmz(fixture)).placemarks;
  const [row] = (await exportXlsx(fixture)).samples.rows;
  const [section] = (await exportPdf(fixture)).sections;
  return [
    { sampleId: placemark.name, notes: placemark.attributes.Notes },
    { sampleId: placemark.balloonRows['Sample ID'], notes: placemark.balloonRows.Notes },
    { sampleId: row.SampleID, notes: row.Notes },
    { sampleId: section.heading, notes: section.rows.Notes },
  ];
}

test.each([
  ['XML', (text) => parseXml(`<a>${escapeXml(text)}</a>`).documentElement.textContent],
  ['HTML', (text) => parseHtml(escapeHtml(text)).documentElement.textContent],
  ['a cell', (text) => decodeCellText(escapeCellText(text))],
])('reads printable text back unchanged from %s', (_output, roundTrip) => {
  fc.assert(
    fc.property(printableText, (text) => roundTrip(text) === text),
    PROPERTY_OPTIONS,
  );
});

test('produces well-formed XML from any text', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const xml = `<a>${escapeXml(text)}<![CDATA[ ${escapeHtml(text)}]]></a>`;
      expect(parseXml(xml).documentElement.lastChild.data).toBe(` ${escapeHtml(text)}`);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps Google Earth from substituting an entity in typed text', () => {
  expect(escapeHtml('$[name]')).not.toContain('$[');
});

test.each([
  ['markup', { sampleId: 'A&B<1>', notes: '<b>x</b> ]]>\nsecond line' }],
  ['other scripts', { sampleId: 'Проба-1', notes: 'глина 粘土 طين' }],
  ['a long run of emoji', { sampleId: '🪨', notes: `a${'🪨'.repeat(9_999)}` }],
])('shows %s as typed in every format', async (_description, text) => {
  expect(await exportText(text)).toEqual([text, text, text, text]);
});

test('turns U+000B and CRLF into line breaks and drops unprintable characters in every format', async () => {
  const outputs = await exportText({ notes: 'a\vb\r\nc\x01\uffffd' });

  expect(outputs.map((output) => output.notes)).toEqual(Array(4).fill('a\nb\ncd'));
});
