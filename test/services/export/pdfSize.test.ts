import { PDF_TOO_LARGE_MESSAGE, encodeThumbnails } from '@/services/export/pdfThumbnails';
import { MAX_HTML_BYTES } from '@/services/export/pdfWriter';
import { TEMPORARY_DIRECTORY, getThumbnailPath } from '@/services/storage/storagePaths';

import { buildPhoto, buildSample } from '../../support/builders';
import { createTestContext } from '../../support/testContext';
import { exportFile } from './exportReaders';

const BYTES_PER_SQUARED_EDGE = 0.17;

let fixture;
let transcodeToJpeg;

beforeEach(async () => {
  fixture = await createTestContext();
  transcodeToJpeg = jest.spyOn(fixture.context.imageProcessor, 'transcodeToJpeg');
  transcodeToJpeg.mockImplementation(async ({ outputPath, maxEdgePx }) =>
    putFile(outputPath, Math.round(maxEdgePx ** 2 * BYTES_PER_SQUARED_EDGE)),
  );
});

function putFile(path, sizeBytes) {
  fixture.platform.fileStorage.putFile(path, new Uint8Array(sizeBytes));
}

function encodeFiles(fileSizes, budgetBytes, onProgress = () => {}) {
  const photos = fileSizes.map((sourceSizeBytes, index) => {
    putFile(`photos/${index}.thumb.jpg`, sourceSizeBytes);
    return { id: String(index), sourcePath: `photos/${index}.thumb.jpg`, sourceSizeBytes };
  });
  const task = { embeddedPhotos: new Map([['sample', photos]]), onProgress };
  return encodeThumbnails(fixture.context, task, budgetBytes);
}

const listTemporaryFiles = () => fixture.context.fileStorage.listFiles(TEMPORARY_DIRECTORY);

async function insertSamples({ sampleCount, photosPerSample, notes }) {
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    buildSample(fixture.project.id, { sampleId: `SS-${index}`, notes }),
  );
  const photos = samples.flatMap((sample) =>
    Array.from({ length: photosPerSample }, (_, sortIndex) => buildPhoto(sample, { sortIndex })),
  );
  for (const photo of photos) putFile(getThumbnailPath(photo.fileUri), 40_000);
  await fixture.context.commitChanges({ save: { samples, photos } });
}

test('transcodes nothing when the stored thumbnails fit together', async () => {
  await encodeFiles([57_000, 3_000], 80_000);

  expect(transcodeToJpeg).not.toHaveBeenCalled();
});

test('shrinks thumbnails until their base64 fits the budget', async () => {
  const images = await encodeFiles([40_000, 40_000, 40_000], 30_000);

  expect(images.size).toBe(3);
  expect([...images.values()].join('').length).toBeLessThanOrEqual(30_000);
});

test('starts each thumbnail at the edge that fitted the previous one', async () => {
  await encodeFiles([40_000, 40_000, 40_000], 81_000);

  expect(transcodeToJpeg.mock.calls.map(([request]) => request.maxEdgePx)).toEqual([400, 340, 340, 340]);
});

test('refuses a budget that the smallest edge exceeds', async () => {
  await expect(encodeFiles([40_000], 100)).rejects.toThrow(PDF_TOO_LARGE_MESSAGE);
});

test('leaves no temporary file after success', async () => {
  await encodeFiles([40_000], 10_000);

  expect(await listTemporaryFiles()).toEqual([]);
});

test('leaves no temporary file when a transcode fails', async () => {
  transcodeToJpeg.mockImplementation(async ({ outputPath }) => {
    putFile(outputPath, 10);
    throw new Error('No space left');
  });

  await expect(encodeFiles([40_000], 10_000)).rejects.toThrow('No space left');
  expect(await listTemporaryFiles()).toEqual([]);
});

test('stops transcoding when onProgress throws', async () => {
  const cancelExport = () => {
    throw new Error('Cancelled');
  };

  await expect(encodeFiles([40_000, 40_000], 80_000, cancelExport)).rejects.toThrow('Cancelled');
  expect(transcodeToJpeg).toHaveBeenCalledTimes(1);
});

test('keeps the HTML of 2,000 photos and multi-byte notes within MAX_HTML_BYTES', async () => {
  await insertSamples({ sampleCount: 200, photosPerSample: 10, notes: '岩'.repeat(10_000) });

  const { sizeBytes } = await exportFile(fixture, { format: 'pdf' });

  expect(sizeBytes).toBeLessThanOrEqual(MAX_HTML_BYTES);
  expect(sizeBytes).toBeGreaterThan(MAX_HTML_BYTES / 2);
}, 30_000);

test('refuses a report whose text alone exceeds MAX_HTML_BYTES', async () => {
  await insertSamples({ sampleCount: 850, photosPerSample: 0, notes: '岩'.repeat(10_000) });

  await expect(exportFile(fixture, { format: 'pdf' })).rejects.toThrow(PDF_TOO_LARGE_MESSAGE);
}, 30_000);
