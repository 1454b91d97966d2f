import { SAMPLE_TYPE_LABELS } from '@/services/samples/sampleLabels';
import type { ExportPhoto, ExportSample, ExportTask } from '@/types/export.types';
import type { PdfPageLayout } from '@/types/platform.types';
import { splitIntoChunks } from '@/utils/arrays';
import { formatDecimalDegrees, formatDms } from '@/utils/coordinateFormat';
import { formatInteger } from '@/utils/text';

import { escapeHtml } from './escaping';
import { SAMPLE_FIELDS, formatDisplayValue, type ExportField } from './exportFields';
import { getCaptureDateSpan } from './exportPlan';
import { renderFieldRows } from './fieldRowsHtml';
import { buildReportStyles } from './pdfStyles';
import { mapSampleBatches } from './sampleBatches';

const PHOTOS_PER_ROW = 4;
const OVERVIEW_COLUMNS = ['SampleID', 'Type', 'Lat', 'Lon', 'CapturedAt', 'PhotoCount'];
// The heading and the photos themselves show these.
const OMITTED_SECTION_COLUMNS = ['SampleID', 'Type', 'PhotoCount'];
const PROSE_COLUMNS = ['Description', 'Notes'];
const COORDINATE_AXES: Record<string, 'lat' | 'lon' | undefined> = { Lat: 'lat', Lon: 'lon' };

/** Base64 JPEG thumbnails by `Photo.id`. */
export type Thumbnails = ReadonlyMap<string, string>;

function appendDms(field: ExportField<ExportSample>): ExportField<ExportSample> {
  const axis = COORDINATE_AXES[field.columnName];
  if (!axis) return field;
  return {
    ...field,
    getDisplayText: (sample) => `${formatDisplayValue(field, sample)}  (${formatDms(sample[axis], axis)})`,
  };
}

const OVERVIEW_FIELDS = SAMPLE_FIELDS.filter((field) => OVERVIEW_COLUMNS.includes(field.columnName));
const PROSE_FIELDS = SAMPLE_FIELDS.filter((field) => PROSE_COLUMNS.includes(field.columnName));
const SHORT_FIELDS = SAMPLE_FIELDS.filter(
  (field) => ![...OMITTED_SECTION_COLUMNS, ...PROSE_COLUMNS].includes(field.columnName),
).map(appendDms);

function formatDateSpan(samples: ExportSample[]): string {
  const span = getCaptureDateSpan(samples);
  if (!span) return '';
  return span.from === span.to ? span.from : `${span.from} to ${span.to}`;
}

function renderOverviewRow(sample: ExportSample): string {
  const cells = OVERVIEW_FIELDS.map((field) => `<td>${escapeHtml(formatDisplayValue(field, sample))}</td>`);
  return `<tr>${cells.join('')}</tr>`;
}

function renderCover({ project, samples }: ExportTask, overviewRows: string): string {
  const headers = OVERVIEW_FIELDS.map(
    (field) => `<th class="column-${field.columnName}">${field.label}</th>`,
  );
  return `<section class="cover">
<header><p>Field report</p><h1>${escapeHtml(project.name)}</h1><p>${escapeHtml(project.site ?? '')}</p></header>
<table class="summary">
<tr><th>Date range</th><th>Samples</th><th>Datum</th></tr>
<tr><td>${formatDateSpan(samples)}</td><td>${formatInteger(samples.length)}</td><td>WGS 84</td></tr>
</table>
<p class="note">Times are local to where each sample was taken. Altitudes are above mean sea level.</p>
<h2>Overview</h2>
<table class="overview"><thead><tr>${headers.join('')}</tr></thead><tbody>${overviewRows}</tbody></table>
</section>`;
}

function renderPhotoCell(photo: ExportPhoto, thumbnails: Thumbnails): string {
  const image = `<img src="data:image/jpeg;base64,${thumbnails.get(photo.id)}"/>`;
  const caption = photo.caption ? `<div class="caption" dir="auto">${escapeHtml(photo.caption)}</div>` : '';
  return `<td>${image}${caption}${formatDecimalDegrees(photo.lat)}, ${formatDecimalDegrees(photo.lon)}</td>`;
}

function renderPhotoTable(photos: readonly ExportPhoto[], thumbnails: Thumbnails): string {
  if (photos.length === 0) return '';
  const rows = splitIntoChunks(photos, PHOTOS_PER_ROW).map((rowPhotos) => {
    const cells = rowPhotos.map((photo) => renderPhotoCell(photo, thumbnails));
    return `<tr>${cells.join('')}${'<td></td>'.repeat(PHOTOS_PER_ROW - cells.length)}</tr>`;
  });
  return `<table class="photos">${rows.join('')}</table>`;
}

function renderSection(sample: ExportSample, photos: readonly ExportPhoto[], thumbnails: Thumbnails): string {
  const typeTag = `<span class="tag type-${sample.type}">${SAMPLE_TYPE_LABELS[sample.type]}</span>`;
  return `<section class="sample">
<h3><bdi>${escapeHtml(sample.sampleId)}</bdi>${typeTag}</h3>
<table class="fields two-column">${renderFieldRows(SHORT_FIELDS, sample)}</table>
<table class="fields prose">${renderFieldRows(PROSE_FIELDS, sample)}</table>
${renderPhotoTable(photos, thumbnails)}
</section>`;
}

/** A self-contained HTML document: the print engine loads no local file. */
export async function buildReportHtml(
  task: ExportTask,
  thumbnails: Thumbnails,
  pageLayout: PdfPageLayout,
): Promise<string> {
  const batches = await mapSampleBatches(task, (batch) => ({
    overviewRows: batch.map(renderOverviewRow).join(''),
    sections: batch
      .map((sample) => renderSection(sample, task.embeddedPhotos.get(sample.id) ?? [], thumbnails))
      .join(''),
  }));
  return [
    `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"/><title>${escapeHtml(task.project.name)}</title>`,
    `<style>${buildReportStyles(pageLayout)}</style></head><body>`,
    renderCover(task, batches.map((batch) => batch.overviewRows).join('')),
    ...batches.map((batch) => batch.sections),
    '</body></html>',
  ].join('');
}
