import { colors, sampleTypeColors } from '@/theme/colors';
import type { PdfPageLayout } from '@/types/platform.types';
import { SAMPLE_TYPES } from '@/types/sample.types';

import { HEADING_FONT_BASE64 } from './pdfHeadingFont';

// The print engine cannot see the fonts that the app loads, so the heading font is inlined.
const HEADING_FONTS = `'Report Heading', serif`;
const BODY_FONTS = `Roboto, 'Helvetica Neue', Arial, sans-serif`;
// WebKit ignores "page-break-after: avoid", so a heading reserves this height below itself instead.
const KEEP_WITH_NEXT_HEIGHT_PT = 64;

/** Print engines without `@page` margin boxes ignore the second `@page` rule and print no page numbers. */
export function buildReportStyles({ widthPt, heightPt, marginPt }: PdfPageLayout): string {
  const typeRules = SAMPLE_TYPES.map((type) => `.type-${type} { background: ${sampleTypeColors[type]}; }`);
  return `
@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }
@page { @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages);
  color: ${colors.textMuted}; font: 7.5pt ${BODY_FONTS}; } }
@font-face { font-family: 'Report Heading'; font-weight: 700; font-display: swap;
  src: url(data:font/woff2;base64,${HEADING_FONT_BASE64}) format('woff2'); }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.text}; font: 9.5pt/1.4 ${BODY_FONTS}; overflow-wrap: break-word; }
h1, h2, h3, .summary td { margin: 0; font-family: ${HEADING_FONTS}; font-weight: 700; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top; }
th { color: ${colors.textMuted}; font-weight: 400; }
tr, figure, .sample, .sample-head, .photos, .keep-with-next { page-break-inside: avoid; }
.keep-with-next { margin-bottom: -${KEEP_WITH_NEXT_HEIGHT_PT}pt; }
.keep-with-next::after { content: ''; display: block; height: ${KEEP_WITH_NEXT_HEIGHT_PT}pt; }

.cover { page-break-after: always; }
.cover header { padding: 20pt 22pt 16pt; border-bottom: 5pt solid ${colors.accent};
  background: ${colors.primary}; color: ${colors.textOnPrimary}; }
.cover header p { margin: 3pt 0; color: ${colors.textOnPrimaryMuted}; font-size: 12pt; }
.cover header .document-type { font-size: 9pt; letter-spacing: 1pt; text-transform: uppercase; }
h1 { font-size: 24pt; line-height: 1.2; }
h2 { padding: 12pt 0 5pt; font-size: 14pt; }
.summary { margin-top: 10pt; }
.summary th { padding-bottom: 0; }
.summary th:first-child { width: 44%; }
.summary td { padding-top: 0; font-size: 13pt; }
.note { margin: 3pt 0 0; color: ${colors.textMuted}; font-size: 8pt; }
figure { margin: 0; }
svg { display: block; width: 100%; }
.legend { display: flex; justify-content: flex-end; margin: -19pt 5% 13pt 24%; padding: 0; font-size: 8pt;
  list-style: none; }
.legend li { margin-left: 9pt; white-space: nowrap; }
.swatch { display: inline-block; width: 6.5pt; height: 6.5pt; margin-right: 3pt; border-radius: 50%; }
.overview { font-size: 8.5pt; font-variant-numeric: tabular-nums; }
.overview th { border-bottom: 1.5pt solid ${colors.primary}; color: ${colors.text}; font-weight: 700; }
.overview td, .fields th, .fields td { border-bottom: 0.5pt solid ${colors.divider}; }
.overview .column-SampleID, .overview .column-CapturedAt { width: 25%; }
.overview .column-PhotoCount { width: 8%; }
.overview tr > :last-child { padding-right: 0; text-align: right; }

.sample + .sample { margin-top: 22pt; }
h3 { display: flex; align-items: center; justify-content: space-between; margin-bottom: 2pt;
  padding-bottom: 4pt; border-bottom: 1.5pt solid ${colors.accent}; font-size: 14pt; }
h3 bdi { min-width: 0; }
.tag { flex: none; margin-left: 12pt; padding: 1pt 7pt; border-radius: 3pt; color: ${colors.textOnPrimary};
  font-size: 9pt; }
${typeRules.join('\n')}
.fields { font-size: 9pt; }
.fields th { width: 76pt; }
.fields td { white-space: pre-wrap; }
.two-column tbody { display: flex; flex-wrap: wrap; }
.two-column tr { display: flex; flex-grow: 1; width: 50%; }
.two-column td { flex: 1; min-width: 0; }
.prose tr { page-break-inside: auto; orphans: 3; widows: 3; }
.photos { padding-top: 8pt; }
.photos td { padding: 0 3pt; color: ${colors.textMuted}; font-size: 7.5pt; }
.photos .caption { padding-top: 3pt; color: ${colors.text}; font-size: 8.5pt; }
.frame { background: ${colors.surfaceMuted}; }
.frame img { display: block; width: 100%; height: 104pt; object-fit: contain; }
`;
}
