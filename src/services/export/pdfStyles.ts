import { colors, sampleTypeColors } from '@/theme/colors';
import type { PdfPageLayout } from '@/types/platform.types';
import { SAMPLE_TYPES } from '@/types/sample.types';

import { HEADING_FONT_BASE64 } from './pdfHeadingFont';

// The print engine cannot see the fonts that the app loads, so the heading font is inlined.
const HEADING_FONTS = `'Report Heading', serif`;
const BODY_FONTS = `Roboto, 'Helvetica Neue', Arial, sans-serif`;

export function buildReportStyles({ widthPt, heightPt, marginPt }: PdfPageLayout): string {
  const typeRules = SAMPLE_TYPES.map((type) => `.type-${type} { background: ${sampleTypeColors[type]}; }`);
  return `
@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }
@font-face { font-family: 'Report Heading'; font-weight: 700; font-display: swap;
  src: url(data:font/woff2;base64,${HEADING_FONT_BASE64}) format('woff2'); }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.text}; font: 9.5pt/1.4 ${BODY_FONTS}; overflow-wrap: break-word; }
h1, h2, h3, .summary td { margin: 0; font-family: ${HEADING_FONTS}; font-weight: 700; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top; }
th { color: ${colors.textMuted}; font-weight: 400; }
tr { page-break-inside: avoid; }

.cover { page-break-after: always; }
.cover header { padding: 36pt 24pt 24pt; border-bottom: 6pt solid ${colors.accent};
  background: ${colors.primary}; color: ${colors.textOnPrimary}; }
.cover header p { margin: 4pt 0; color: ${colors.textOnPrimaryMuted}; font-size: 12pt; }
h1 { font-size: 28pt; line-height: 1.2; }
h2 { margin: 20pt 0 6pt; font-size: 15pt; }
.summary { margin-top: 16pt; }
.summary th:first-child { width: 46%; }
.summary td { padding-top: 0; font-size: 13pt; }
.overview { font-size: 8.5pt; }
.overview th { border-bottom: 1.5pt solid ${colors.primary}; color: ${colors.text}; font-weight: 700; }
.overview td, .fields th, .fields td { border-bottom: 0.5pt solid ${colors.divider}; }
.overview .column-SampleID, .overview .column-CapturedAt { width: 24%; }
.overview .column-PhotoCount { width: 9%; }
.note { color: ${colors.textMuted}; font-size: 8pt; }

.sample { margin-bottom: 22pt; page-break-inside: avoid; }
h3 { margin-bottom: 4pt; padding-bottom: 4pt; border-bottom: 1.5pt solid ${colors.accent}; font-size: 14pt; }
.tag { float: right; margin-top: 3pt; padding: 1pt 7pt; border-radius: 3pt; color: ${colors.textOnPrimary};
  font-size: 9pt; }
${typeRules.join('\n')}
.fields th { width: 76pt; }
.two-column tbody { display: flex; flex-wrap: wrap; }
.two-column tr { display: flex; flex-grow: 1; width: 50%; }
.two-column td { flex: 1; min-width: 0; }
.prose tr { page-break-inside: auto; }
.fields td { white-space: pre-wrap; }
.photos { margin-top: 8pt; }
.photos td { color: ${colors.textMuted}; font-size: 7.5pt; }
.photos img { display: block; max-width: 100%; max-height: 120pt; margin-bottom: 3pt; }
.caption { color: ${colors.text}; font-size: 8.5pt; }
`;
}
