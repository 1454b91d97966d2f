import { SAMPLE_TYPE_LABELS } from '@/services/samples/sampleLabels';
import type { ExportSample, ExportTask } from '@/types/export.types';
import { SAMPLE_TYPES } from '@/types/sample.types';
import { formatCount, formatInteger } from '@/utils/text';

import { escapeHtml } from './escaping';
import { SAMPLE_FIELDS, formatDisplayValue } from './exportFields';
import { getCaptureDateSpan } from './exportPlan';
import { buildSitePlanLayout, type SitePlanLayout } from './sitePlanLayout';
import { renderSitePlanSvg } from './sitePlanSvg';

const OVERVIEW_COLUMNS = ['SampleID', 'Type', 'Lat', 'Lon', 'CapturedAt', 'PhotoCount'];
const OVERVIEW_FIELDS = SAMPLE_FIELDS.filter((field) => OVERVIEW_COLUMNS.includes(field.columnName));

function formatDateSpan(samples: ExportSample[]): string {
  const span = getCaptureDateSpan(samples);
  if (!span) return '';
  return span.from === span.to ? span.from : `${span.from} to ${span.to}`;
}

function renderSummary({ samples, embeddedPhotos }: ExportTask): string {
  const photoCount = samples.reduce((sum, sample) => sum + sample.photos.length, 0);
  const omittedCount = photoCount - [...embeddedPhotos.values()].flat().length;
  const omissionNote =
    omittedCount > 0 ? ` ${formatCount(omittedCount, 'photo')} not included in this report.` : '';
  return `<table class="summary">
<tr><th>Date range</th><th>Samples</th><th>Photos</th><th>Datum</th></tr>
<tr><td>${formatDateSpan(samples)}</td><td>${formatInteger(samples.length)}</td><td>${formatInteger(photoCount)}</td><td>WGS 84</td></tr>
</table>
<p class="note">Times are local to where each sample was taken. Altitudes are above mean sea level.${omissionNote}</p>`;
}

function renderLegend(samples: ExportSample[]): string {
  const entries = SAMPLE_TYPES.map((type) => {
    const sampleCount = samples.filter((sample) => sample.type === type).length;
    if (sampleCount === 0) return '';
    return `<li><span class="swatch type-${type}"></span>${SAMPLE_TYPE_LABELS[type]} (${formatInteger(sampleCount)})</li>`;
  });
  return `<ul class="legend">${entries.join('')}</ul>`;
}

function formatPlanNote({ pins, labels }: SitePlanLayout): string {
  const unlabelledCount = pins.length - labels.reduce((sum, label) => sum + label.candidate.sampleCount, 0);
  const sentences = ['Web Mercator projection; the scale is true at the centre.'];
  if (labels.some((label) => label.candidate.sampleCount > 1)) {
    sentences.push('A number after + counts more samples at that point.');
  }
  if (unlabelledCount > 0) {
    sentences.push(
      `No room to label ${formatCount(unlabelledCount, 'sample')}; the overview lists them all.`,
    );
  }
  return sentences.join(' ');
}

function renderSitePlan(samples: ExportSample[]): string {
  const layout = buildSitePlanLayout(samples);
  return `<figure><h2>Site plan</h2>
${renderSitePlanSvg(layout)}
${renderLegend(samples)}
<figcaption class="note">${formatPlanNote(layout)}</figcaption></figure>`;
}

export function renderOverviewRow(sample: ExportSample): string {
  const cells = OVERVIEW_FIELDS.map((field) => `<td>${escapeHtml(formatDisplayValue(field, sample))}</td>`);
  return `<tr>${cells.join('')}</tr>`;
}

/** `overviewRows` is `renderOverviewRow` of every sample, joined. */
export function renderCover(task: ExportTask, overviewRows: string): string {
  const { name, site } = task.project;
  const headers = OVERVIEW_FIELDS.map(
    (field) => `<th class="column-${field.columnName}">${escapeHtml(field.label)}</th>`,
  );
  return `<section class="cover">
<header><p class="document-type">Field report</p><h1 dir="auto">${escapeHtml(name)}</h1>${site ? `<p dir="auto">${escapeHtml(site)}</p>` : ''}</header>
${renderSummary(task)}
${renderSitePlan(task.samples)}
<h2 class="keep-with-next">Overview</h2>
<table class="overview"><thead><tr>${headers.join('')}</tr></thead><tbody>${overviewRows}</tbody></table>
</section>`;
}
