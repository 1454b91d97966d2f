import { colors, sampleTypeColors } from '@/theme/colors';
import { SAMPLE_TYPES, type SampleType } from '@/types/sample.types';

export const BALLOON_WIDTH_PX = 360;

// The first row of a balloon's table is the sample ID, which serves as its heading.
const BALLOON_CSS = `table{border-collapse:collapse}
th,td,p{font:13px/1.35 Helvetica,Arial,sans-serif;color:${colors.text}}
th,td{vertical-align:top;border-bottom:1px solid ${colors.divider}}
th{width:105px;color:${colors.textMuted}}
td{word-break:break-word}
tr:first-child th,tr:first-child td{background:${colors.primary};color:${colors.textOnPrimary};padding:8px 4px;vertical-align:middle}
tr:first-child td{font-size:16px;font-weight:bold}
p{width:${BALLOON_WIDTH_PX}px;margin:10px 0 0}`;

/** Converts "#rrggbb" to KML's opaque "aabbggrr". */
function toKmlColor(hexColor: string): string {
  return `ff${hexColor.slice(5, 7)}${hexColor.slice(3, 5)}${hexColor.slice(1, 3)}`.toLowerCase();
}

/** Without an Icon element the viewer tints its own pin, so the file refers to no URL. */
function renderStyle(type: SampleType): string {
  const color = sampleTypeColors[type];
  const balloonCss = `${BALLOON_CSS}\ntr:first-child{border-bottom:3px solid ${color}}`;
  return `<Style id="${type}"><IconStyle><color>${toKmlColor(color)}</color></IconStyle>
<BalloonStyle><text><![CDATA[<style>${balloonCss}</style>$[description]]]></text></BalloonStyle></Style>`;
}

/** One Style element per sample type, whose id is the type. */
export function renderKmlStyles(): string {
  return SAMPLE_TYPES.map(renderStyle).join('\n');
}
