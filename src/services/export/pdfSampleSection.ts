import { SAMPLE_TYPE_LABELS } from '@/services/samples/sampleLabels';
import type { ExportPhoto, ExportSample, ExportTask } from '@/types/export.types';
import type { ExportField } from '@/types/exportField.types';
import { splitIntoChunks } from '@/utils/arrays';
import { formatDecimalDegrees, formatDms } from '@/utils/coordinateFormat';

import { escapeHtml, normalizeText } from './escaping';
import { SAMPLE_FIELDS, formatDisplayValue } from './exportFields';
import { renderFieldRows } from './fieldRowsHtml';

const PHOTOS_PER_ROW = 4;
// The heading and the photos themselves show these.
const OMITTED_COLUMNS = ['SampleID', 'Type', 'PhotoCount'];
const PROSE_COLUMNS = ['Description', 'Notes'];
const COORDINATE_AXES: Record<string, 'lat' | 'lon' | undefined> = { Lat: 'lat', Lon: 'lon' };

/** HTML, or the photo whose base64 JPEG belongs at that position in it. */
export type ReportPart = string | ExportPhoto;

function appendDms(field: ExportField<ExportSample>): ExportField<ExportSample> {
  const axis = COORDINATE_AXES[field.columnName];
  if (!axis) return field;
  return {
    ...field,
    getDisplayText: (sample) => `${formatDisplayValue(field, sample)}  (${formatDms(sample[axis], axis)})`,
  };
}

/** A long run of blank lines would print as a blank page. */
function collapseBlankLines(field: ExportField<ExportSample>): ExportField<ExportSample> {
  return {
    ...field,
    getDisplayText: (sample) => normalizeText(formatDisplayValue(field, sample)).replace(/\n\s*\n/g, '\n\n'),
  };
}

const PROSE_FIELDS = SAMPLE_FIELDS.filter((field) => PROSE_COLUMNS.includes(field.columnName)).map(
  collapseBlankLines,
);
/** The fields of a section's two-column table. */
export function selectShortFields(fields: ExportTask['fields']): ExportTask['fields'] {
  return fields
    .filter((field) => ![...OMITTED_COLUMNS, ...PROSE_COLUMNS].includes(field.columnName))
    .map(appendDms);
}

function renderImageCell(photo: ExportPhoto): ReportPart[] {
  return ['<td><div class="frame"><img src="data:image/jpeg;base64,', photo, '"/></div></td>'];
}

function renderCaptionCell({ caption }: ExportPhoto): string {
  return `<td class="caption" dir="auto">${escapeHtml(caption ?? '')}</td>`;
}

/** The file name identifies the sample when its photos continue on another page. */
function renderReferenceCell({ lat, lon, fileName }: ExportPhoto): string {
  return `<td>${formatDecimalDegrees(lat)}, ${formatDecimalDegrees(lon)}<br/>${escapeHtml(fileName)}</td>`;
}

/** Images, captions and coordinates each have a table row, so they align whatever a caption's length. */
function renderPhotoRow(photos: ExportPhoto[]): ReportPart[] {
  const rowEnd = `${'<td></td>'.repeat(PHOTOS_PER_ROW - photos.length)}</tr>`;
  return [
    '<div class="photos"><table><tr>',
    ...photos.flatMap(renderImageCell),
    `${rowEnd}<tr>${photos.map(renderCaptionCell).join('')}${rowEnd}` +
      `<tr>${photos.map(renderReferenceCell).join('')}${rowEnd}</table></div>`,
  ];
}

export function renderSampleSection(
  sample: ExportSample,
  photos: readonly ExportPhoto[],
  shortFields: ExportTask['fields'],
): ReportPart[] {
  const typeTag = `<span class="tag type-${sample.type}">${SAMPLE_TYPE_LABELS[sample.type]}</span>`;
  return [
    `<section class="sample"><div class="sample-head">
<h3><bdi>${escapeHtml(sample.sampleId)}</bdi>${typeTag}</h3>
<table class="fields two-column">${renderFieldRows(shortFields, sample)}</table></div>
<table class="fields prose">${renderFieldRows(PROSE_FIELDS, sample)}</table>`,
    ...splitIntoChunks(photos, PHOTOS_PER_ROW).flatMap(renderPhotoRow),
    '</section>',
  ];
}
