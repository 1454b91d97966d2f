import { concatBytes, encodeUtf8 } from '@/services/archive/bytes';
import type { ExportPhoto, ExportSample, ExportTask } from '@/types/export.types';

import { escapeHtml, escapeXml } from './escaping';
import { SAMPLE_FIELDS, formatDataValue, roundDegrees, roundMetres } from './exportFields';
import { renderFieldRows } from './fieldRowsHtml';
import { mapSampleBatches } from './sampleBatches';

const BALLOON_PHOTO_WIDTH_PX = 360;

export function getPhotoEntryName(photo: ExportPhoto): string {
  return `files/${photo.fileName}`;
}

function renderHeader(projectName: string): string {
  const name = `<name>${escapeXml(projectName)}</name>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>${name}
<Style id="sample"><BalloonStyle><text>$[description]</text></BalloonStyle></Style>
<Folder>${name}
`;
}

function renderBalloon(sample: ExportSample, photos: readonly ExportPhoto[]): string {
  const images = photos.map((photo) => {
    const caption = photo.caption ? `<br/>${escapeHtml(photo.caption)}` : '';
    return `<p><img src="${getPhotoEntryName(photo)}" width="${BALLOON_PHOTO_WIDTH_PX}"/>${caption}</p>`;
  });
  return `<table cellpadding="3">${renderFieldRows(SAMPLE_FIELDS, sample)}</table>${images.join('')}`;
}

/** Untyped Data elements: GDAL 3.6, which QGIS reads through, shows no SchemaData column from inside a KMZ. */
function renderAttributes(sample: ExportSample): string {
  return SAMPLE_FIELDS.map((field) => {
    const value = field.getValue(sample);
    if (value === null) return '';
    return `<Data name="${field.columnName}"><value>${escapeXml(formatDataValue(value))}</value></Data>`;
  }).join('');
}

function renderPlacemark(sample: ExportSample, photos: readonly ExportPhoto[]): string {
  const coordinates = [roundDegrees(sample.lon), roundDegrees(sample.lat), roundMetres(sample.altitude)];
  return `<Placemark><name>${escapeXml(sample.sampleId)}</name>
<description><![CDATA[${renderBalloon(sample, photos)}]]></description>
<styleUrl>#sample</styleUrl>
<ExtendedData>${renderAttributes(sample)}</ExtendedData>
<Point><coordinates>${coordinates.filter((value) => value !== null).join(',')}</coordinates></Point>
</Placemark>
`;
}

/** doc.kml as UTF-8. Each batch is encoded as it is rendered, so the document never exists as one string. */
export async function buildKmlDocument(task: ExportTask): Promise<Uint8Array> {
  const placemarks = await mapSampleBatches(task, (batch) =>
    encodeUtf8(
      batch.map((sample) => renderPlacemark(sample, task.embeddedPhotos.get(sample.id) ?? [])).join(''),
    ),
  );
  return concatBytes([
    encodeUtf8(renderHeader(task.project.name)),
    ...placemarks,
    encodeUtf8('</Folder>\n</Document>\n</kml>\n'),
  ]);
}
