import { createEventLoopYielder } from '@/services/archive/eventLoop';
import type { ExportSample, ExportTask } from '@/types/export.types';
import { splitIntoChunks } from '@/utils/arrays';

const SAMPLES_PER_BATCH = 100;

/** Converts the task's samples in batches, reporting progress and letting the screen render between them. */
export async function mapSampleBatches<Result>(
  { samples, onProgress }: ExportTask,
  convertBatch: (batch: ExportSample[]) => Result | Promise<Result>,
): Promise<Result[]> {
  const yieldIfDue = createEventLoopYielder();
  const results: Result[] = [];
  let completedCount = 0;
  for (const batch of splitIntoChunks(samples, SAMPLES_PER_BATCH)) {
    results.push(await convertBatch(batch));
    completedCount += batch.length;
    onProgress({ stage: 'samples', completedCount, totalCount: samples.length });
    await yieldIfDue();
  }
  return results;
}
