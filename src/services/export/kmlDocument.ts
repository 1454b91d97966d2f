import { concatBytes, encodeUtf8 } from '@/services/archive/bytes';
import { yieldToEventLoop } from '@/services/archive/eventLoop';
import type { ExportPhoto, ExportSample, ExportTask } from '@/types/export.types';
import type { FieldValue } from '@/types/exportField.types';

import { escapeHtml, escapeXml } from './escaping';
import { formatDataValue, roundDegrees, roundMetres } from './exportFields';
import { renderFieldRows } from './fieldRowsHtml';
import { BALLOON_WIDTH_PX, renderKmlStyles } from './kmlStyles';
import { mapSampleBatches } from './sampleBatches';

export function getPhotoEntryName(photo: ExportPhoto): string {
  return `files/${photo.fileName}`;
}

function renderHeader(projectName: string): string {
  const name = `<name>${escapeXml(projectName)}</name>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>${name}
${renderKmlStyles()}
<Folder>${name}
`;
}

function renderBalloon(
  sample: ExportSample,
  photos: readonly ExportPhoto[],
  fields: ExportTask['fields'],
): string {
  const images = photos.map((photo) => {
    const caption = photo.caption ? `<br/>${escapeHtml(photo.caption)}` : '';
    return `<p><img src="${getPhotoEntryName(photo)}" width="${BALLOON_WIDTH_PX}"/>${caption}</p>`;
  });
  const rows = renderFieldRows(fields, sample);
  return `<table width="${BALLOON_WIDTH_PX}" cellpadding="4">${rows}</table>${images.join('')}`;
}

/** Untyped Data elements: GDAL 3.6, which QGIS reads through, shows no SchemaData column from inside a KMZ. */
function renderAttribute(name: string, value: FieldValue): string {
  if (value === null) return '';
  return `<Data name="${name}"><value>${escapeXml(formatDataValue(value))}</value></Data>`;
}

function renderAttributes(
  sample: ExportSample,
  photos: readonly ExportPhoto[],
  fields: ExportTask['fields'],
): string {
  const attributes = fields.map((field) => renderAttribute(field.columnName, field.getValue(sample)));
  const photoFiles = photos.map(getPhotoEntryName).join(';');
  return attributes.join('') + renderAttribute('PhotoFiles', photoFiles || null);
}

function renderPlacemark(
  sample: ExportSample,
  photos: readonly ExportPhoto[],
  fields: ExportTask['fields'],
): string {
  const coordinates = [roundDegrees(sample.lon), roundDegrees(sample.lat), roundMetres(sample.altitude)];
  const captureTime = formatDataValue({
    isoTime: sample.capturedAt,
    offsetMinutes: sample.capturedAtOffsetMinutes,
  });
  return `<Placemark><name>${escapeXml(sample.sampleId)}</name>
<description><![CDATA[${renderBalloon(sample, photos, fields)}]]></description>
<TimeStamp><when>${captureTime}</when></TimeStamp>
<styleUrl>#${sample.type}</styleUrl>
<ExtendedData>${renderAttributes(sample, photos, fields)}</ExtendedData>
<Point><coordinates>${coordinates.filter((value) => value !== null).join(',')}</coordinates></Point>
</Placemark>
`;
}

/** doc.kml as UTF-8. Each batch is encoded as it is rendered, so the document never exists as one string. */
export async function buildKmlDocument(task: ExportTask): Promise<Uint8Array> {
  const placemarks = await mapSampleBatches(task, (batch) =>
    encodeUtf8(
      batch
        .map((sample) => renderPlacemark(sample, task.embeddedPhotos.get(sample.id) ?? [], task.fields))
        .join(''),
    ),
  );
  // The copy is about 20 MB for 10,000 samples, so it starts a new time slice.
  await yieldToEventLoop();
  return concatBytes([
    encodeUtf8(renderHeader(task.project.name)),
    ...placemarks,
    encodeUtf8('</Folder>\n</Document>\n</kml>\n'),
  ]);
}
