import type { GridLabel } from '@/services/map/coordinateGrid';
import { estimateLabelSize } from '@/services/map/labelPlacement';
import { colors, sampleTypeColors } from '@/theme/colors';

import { escapeXml } from './escaping';
import { LABEL_FONT_SIZE, PLAN_SIZE, type SitePlanLayout } from './sitePlanLayout';

// The grid labels, north arrow and scale bar lie outside the frame, where they cannot cover a pin.
const MARGINS = { top: 1, right: 34, bottom: 44, left: 16 };
const GRID_FONT_SIZE = 9;
const SCALE_BAR_HEIGHT = 5;
// From the centre of a line of text down to its baseline, in ems.
const BASELINE_OFFSET_EM = 0.35;

function formatSvgNumber(length: number): string {
  return length.toFixed(1);
}

function renderGridLine({ axis, offset }: GridLabel): string {
  const path =
    axis === 'lat'
      ? `M0 ${formatSvgNumber(offset)}H${PLAN_SIZE.width}`
      : `M${formatSvgNumber(offset)} 0V${PLAN_SIZE.height}`;
  return `<path d="${path}"/>`;
}

/** Empty for a label that would extend past a corner of the frame. */
function renderGridLabel({ axis, text, offset }: GridLabel): string {
  const edgeLength = axis === 'lat' ? PLAN_SIZE.height : PLAN_SIZE.width;
  const halfWidth = estimateLabelSize(text, GRID_FONT_SIZE).width / 2;
  if (offset < halfWidth || offset > edgeLength - halfWidth) return '';
  const transform =
    axis === 'lat'
      ? `translate(-5 ${formatSvgNumber(offset)}) rotate(-90)`
      : `translate(${formatSvgNumber(offset)} ${PLAN_SIZE.height + 12})`;
  return `<text transform="${transform}">${text}</text>`;
}

/** Draws in reverse order, so that the pin on top at a shared location is the one that its label names. */
function renderPins({ pins, pinRadius }: SitePlanLayout): string {
  const radius = formatSvgNumber(pinRadius);
  const circles = pins.map(
    ({ point, type }) =>
      `<circle cx="${formatSvgNumber(point.x)}" cy="${formatSvgNumber(point.y)}" r="${radius}" fill="${sampleTypeColors[type]}"/>`,
  );
  return `<g stroke="${colors.surface}" stroke-width="${formatSvgNumber(pinRadius / 5)}">${circles.reverse().join('')}</g>`;
}

/** A label's box is wider than its text, so text beside a pin is anchored at the pin's edge. */
function renderPinLabel({ candidate, offset }: SitePlanLayout['labels'][number], pinRadius: number): string {
  const side = Math.sign(offset.x);
  const anchor = ['end', 'middle', 'start'][side + 1];
  const x = candidate.point.x + side * (pinRadius + 3);
  const y = candidate.point.y + offset.y + BASELINE_OFFSET_EM * LABEL_FONT_SIZE;
  return `<text x="${formatSvgNumber(x)}" y="${formatSvgNumber(y)}" text-anchor="${anchor}">${escapeXml(candidate.text)}</text>`;
}

function renderScaleBar({ width, label }: SitePlanLayout['scaleBar']): string {
  return `<g class="scale-bar" transform="translate(0 ${PLAN_SIZE.height + 25})">
<rect width="${formatSvgNumber(width)}" height="${SCALE_BAR_HEIGHT}" fill="none" stroke="${colors.text}"/>
<rect width="${formatSvgNumber(width / 2)}" height="${SCALE_BAR_HEIGHT}"/>
<text y="17" text-anchor="middle">0</text><text x="${formatSvgNumber(width)}" y="17" text-anchor="middle">${label}</text>
</g>`;
}

function renderNorthArrow(): string {
  return `<g class="north-arrow" transform="translate(${PLAN_SIZE.width + 21} 0)">
<text y="11" text-anchor="middle" font-size="13" font-weight="700">N</text>
<path d="M0 16L9 48L0 41L-9 48Z" fill="none" stroke="${colors.text}"/><path d="M0 16V41L-9 48Z"/>
</g>`;
}

/** Inline SVG for an HTML document. It scales to the width of its container. */
export function renderSitePlanSvg(layout: SitePlanLayout): string {
  const { top, right, bottom, left } = MARGINS;
  const { width, height } = PLAN_SIZE;
  const viewBox = [-left, -top, left + width + right, top + height + bottom].join(' ');
  return `<svg viewBox="${viewBox}" fill="${colors.text}" font-size="${LABEL_FONT_SIZE}">
<rect width="${width}" height="${height}" fill="${colors.background}"/>
<g stroke="${colors.divider}">${layout.gridLabels.map(renderGridLine).join('')}</g>
<g class="grid-labels" fill="${colors.textMuted}" font-size="${GRID_FONT_SIZE}" text-anchor="middle">${layout.gridLabels.map(renderGridLabel).join('')}</g>
<rect width="${width}" height="${height}" fill="none" stroke="${colors.text}"/>
${renderPins(layout)}
<g class="pin-labels">${layout.labels.map((label) => renderPinLabel(label, layout.pinRadius)).join('')}</g>
${renderScaleBar(layout.scaleBar)}
${renderNorthArrow()}
</svg>`;
}
