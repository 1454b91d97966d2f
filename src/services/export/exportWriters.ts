import type { ServiceContext } from '@/services/serviceContext';
import type { ExportFormat, ExportTask } from '@/types/export.types';

import { writeCsv } from './csvWriter';
import { writeGeoJson } from './geoJsonWriter';
import { writeKmz } from './kmzWriter';
import { writePdf } from './pdfWriter';
import { writeXlsx } from './xlsxWriter';

type ExportWriter = (context: ServiceContext, task: ExportTask) => Promise<void>;

export const EXPORT_WRITERS: Record<ExportFormat, ExportWriter> = {
  kmz: writeKmz,
  pdf: writePdf,
  xlsx: writeXlsx,
  csv: writeCsv,
  geojson: writeGeoJson,
};
