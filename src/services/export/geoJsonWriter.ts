import { encodeUtf8 } from '@/services/archive/bytes';
import { writeToFile } from '@/services/archive/fileOutput';
import type { ServiceContext } from '@/services/serviceContext';
import type { ExportSample, ExportTask } from '@/types/export.types';

import { getScalarValue, roundDegrees } from './exportFields';
import { mapSampleBatches } from './sampleBatches';

const FEATURE_SEPARATOR = ',\n';

function serializeFeature(sample: ExportSample, fields: ExportTask['fields']): string {
  return JSON.stringify({
    type: 'Feature',
    // RFC 7946 defines a third coordinate as ellipsoidal height. `altitude` is above sea level, so it stays a property.
    geometry: { type: 'Point', coordinates: [roundDegrees(sample.lon), roundDegrees(sample.lat)] },
    properties: Object.fromEntries(fields.map((field) => [field.columnName, getScalarValue(field, sample)])),
  });
}

export function writeGeoJson({ fileStorage }: ServiceContext, task: ExportTask): Promise<void> {
  return writeToFile(fileStorage, task.outputPath, async (writer) => {
    const writeText = (text: string): Promise<void> => writer.write(encodeUtf8(text));
    // "name" is a foreign member that GDAL and QGIS use as the layer name.
    await writeText(`{"type":"FeatureCollection","name":${JSON.stringify(task.project.name)},"features":[\n`);
    await mapSampleBatches(task, (batch) => {
      const prefix = batch[0] === task.samples[0] ? '' : FEATURE_SEPARATOR;
      return writeText(
        prefix + batch.map((sample) => serializeFeature(sample, task.fields)).join(FEATURE_SEPARATOR),
      );
    });
    await writeText('\n]}\n');
  });
}
