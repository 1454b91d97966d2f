import type { Workbook } from 'exceljs';

import { yieldToEventLoop } from '@/services/archive/eventLoop';
import { writeBytes } from '@/services/archive/fileOutput';
import type { ServiceContext } from '@/services/serviceContext';
import type { ExportTask } from '@/types/export.types';

import { PHOTO_FIELDS } from './exportFields';
import { addPlanSheet } from './planSheet';
import { mapSampleBatches } from './sampleBatches';
import { addSheet } from './xlsxSheet';

// Compression is most of the cost of a workbook; level 1 is the fastest that compresses.
const COMPRESSION_LEVEL = 1;

async function buildWorkbook(task: ExportTask): Promise<Workbook> {
  // The default browser build replaces the global Promise; the bare build has no polyfills.
  const excel = await import('exceljs/dist/exceljs.bare.min.js');
  const workbook = new excel.Workbook();
  workbook.creator = 'Lithopin';
  // A frozen sheet's view refers to the workbook's first view, which exceljs does not write by default.
  workbook.views = [
    { x: 0, y: 0, width: 28_000, height: 16_000, firstSheet: 0, activeTab: 0, visibility: 'visible' },
  ];
  const appendSamples = addSheet(workbook, 'Samples', task.fields);
  const appendPhotos = addSheet(workbook, 'Photos', PHOTO_FIELDS);

  await mapSampleBatches(task, (batch) => {
    appendSamples(batch);
    appendPhotos(batch.flatMap(({ sampleId, photos }) => photos.map((photo) => ({ sampleId, photo }))));
  });
  return workbook;
}

export async function writeXlsx(context: ServiceContext, task: ExportTask): Promise<void> {
  const workbook = await buildWorkbook(task);
  await addPlanSheet(context, workbook, task);
  task.onProgress({ stage: 'finishing' });
  // writeBuffer cannot be paused, so the screen renders the stage first.
  await yieldToEventLoop();
  const buffer = await workbook.xlsx.writeBuffer({
    zip: { compression: 'DEFLATE', compressionOptions: { level: COMPRESSION_LEVEL } },
  });
  await writeBytes(context.fileStorage, task.outputPath, new Uint8Array(buffer));
}
