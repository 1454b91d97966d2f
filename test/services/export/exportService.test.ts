import { KEPT_DONE_JOB_COUNT } from '@/services/export/exportJobs';
import { runExport, shareExportFile } from '@/services/export/exportService';
import { JobCancelledError } from '@/services/jobs';
import { getProjectExportDirectory, getThumbnailPath } from '@/services/storage/storagePaths';
import { EXPORT_FORMATS } from '@/types/export.types';

import { createTestContext } from '../../support/testContext';
import { buildRequest, exportFile, exportKmz, exportPdf } from './exportReaders';

let fixture;
let photo;
beforeEach(async () => {
  fixture = await createTestContext();
  photo = await fixture.insertPhoto(await fixture.insertSample());
});
afterEach(() => jest.restoreAllMocks());

const startExport = (overrides = {}, onProgress = () => {}) =>
  runExport(fixture.context, buildRequest(fixture.project, overrides), onProgress);
const listJobs = () => fixture.context.repository.listExportJobs(fixture.project.id);
const listOutputPaths = () =>
  [...fixture.platform.fileStorage.files.keys()].filter((path) => !path.startsWith('photos/'));

test('stores the job as pending, building and done', async () => {
  const applyChanges = jest.spyOn(fixture.context.repository, 'applyChanges');

  const file = await exportFile(fixture);

  const statuses = applyChanges.mock.calls.map(([changes]) => changes.save.exportJobs[0].status);
  expect(statuses).toEqual(['pending', 'building', 'done']);
  expect(await listJobs()).toMatchObject([{ format: 'kmz', fileUri: file.path, error: null }]);
});

test.each(EXPORT_FORMATS)("leaves only the finished %s file, in the project's directory", async (format) => {
  const file = await exportFile(fixture, { format });

  expect(listOutputPaths()).toEqual([file.path]);
  expect(file.path).toMatch(new RegExp(`^${getProjectExportDirectory(fixture.project.id)}/.+\\.${format}$`));
  expect(file.sizeBytes).toBe(file.bytes.length);
});

test('keeps an earlier file that has the same name', async () => {
  await exportFile(fixture);
  await exportFile(fixture);

  expect(listOutputPaths()).toHaveLength(2);
});

test('reports progress through the samples, then the photos', async () => {
  const onProgress = jest.fn();

  await startExport({}, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    { stage: 'samples', completedCount: 1, totalCount: 1 },
    { stage: 'photos', completedCount: 1, totalCount: 1 },
  ]);
});

test.each([
  [{ from: '2026-04-01' }, 'No samples to export'],
  [{ from: '2026-03-02', to: '2026-03-01' }, 'The start date is after the end date'],
])('refuses the range %j and stores no job', async (range, expectedMessage) => {
  await expect(startExport(range)).rejects.toThrow(expectedMessage);

  expect(await listJobs()).toEqual([]);
});

test.each(EXPORT_FORMATS)('fails a %s job on full storage and leaves no partial file', async (format) => {
  fixture.platform.fileStorage.capacityBytes = 1_000;

  const result = await startExport({ format });

  expect(result).toMatchObject({ status: 'failed', error: expect.stringContaining('Storage is full') });
  expect(await listJobs()).toMatchObject([{ status: 'failed', error: result.error, fileUri: null }]);
  expect(listOutputPaths()).toEqual([]);
});

test('stores the text of an unexpected error', async () => {
  fixture.platform.pdfRenderer.renderPdf.mockRejectedValueOnce(new Error('Print service stopped'));

  await startExport({ format: 'pdf' });

  expect(await listJobs()).toMatchObject([{ status: 'failed', error: 'Print service stopped' }]);
});

test('reports full storage when the job itself cannot be stored', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(fixture.context.repository, 'applyChanges')
    .mockRejectedValue(new Error('database or disk is full'));

  expect(await startExport()).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('Storage is full'),
  });
  expect(logError).toHaveBeenCalledTimes(1);
});

test('leaves no file when the project is deleted during the export', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const deleteProject = () => fixture.context.commitChanges({ remove: { projects: [fixture.project.id] } });

  const result = await startExport({ format: 'xlsx' }, deleteProject);

  expect(result.status).toBe('failed');
  expect(listOutputPaths()).toEqual([]);
});

describe("when a photo's files are missing", () => {
  beforeEach(async () => {
    await fixture.insertPhoto(await fixture.insertSample({ sampleId: 'SS-002' }));
    await fixture.context.fileStorage.deleteFile(photo.fileUri);
    await fixture.context.fileStorage.deleteFile(getThumbnailPath(photo.fileUri));
  });

  test('finishes the KMZ with the other photos and names the sample', async () => {
    const { file, entries, placemarks } = await exportKmz(fixture);

    expect(file.sampleIdsWithMissingPhotos).toEqual(['SS-001']);
    expect(Object.keys(entries)).toEqual(['doc.kml', 'files/SS-002_1.jpg']);
    expect(placemarks.flatMap((placemark) => placemark.imageSources)).toEqual(['files/SS-002_1.jpg']);
  });

  test('finishes the PDF with the other photos and names the sample', async () => {
    const { file, sections } = await exportPdf(fixture);

    expect(file.sampleIdsWithMissingPhotos).toEqual(['SS-001']);
    expect(sections.flatMap((section) => section.imageSourceRows)).toHaveLength(1);
  });
});

test.each([
  ['kmz', 'application/vnd.google-earth.kmz'],
  ['pdf', 'application/pdf'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['csv', 'text/csv'],
  ['geojson', 'application/geo+json'],
])('shares a %s file as %s', async (format, expectedMimeType) => {
  const file = await exportFile(fixture, { format });

  await shareExportFile(fixture.context, file);

  expect(fixture.platform.fileSharer.shareFile).toHaveBeenCalledWith(file.path, expectedMimeType);
});

test('embeds the thumbnail in a KMZ with small photos', async () => {
  const readFile = jest.spyOn(fixture.context.fileStorage, 'readFile');

  await startExport({ hasSmallPhotos: true });

  expect(readFile.mock.calls).toEqual([[getThumbnailPath(photo.fileUri)]]);
});

test('fails before writing when the estimate exceeds the free space', async () => {
  await fixture.context.commitChanges({ save: { photos: [{ ...photo, sizeBytes: 500e6 }] } });
  fixture.platform.fileStorage.capacityBytes = 400e6;
  const openWriter = jest.spyOn(fixture.context.fileStorage, 'openWriter');

  expect((await startExport()).error).toMatch(/^Storage is full. Free up 120 MB/);
  expect(openWriter).not.toHaveBeenCalled();
});

test('refuses a KMZ over 2 GB without loading the samples', async () => {
  await fixture.context.commitChanges({ save: { photos: [{ ...photo, sizeBytes: 2.1e9 }] } });
  const listSamples = jest.spyOn(fixture.context.repository, 'listSamples');

  await expect(startExport()).rejects.toThrow('Use small photos');
  expect(listSamples).not.toHaveBeenCalled();
});

test.each(EXPORT_FORMATS)('leaves no file and no job after a %s export is cancelled', async (format) => {
  const controller = new AbortController();
  const request = buildRequest(fixture.project, { format });

  const result = runExport(fixture.context, request, () => controller.abort(), controller.signal);

  await expect(result).rejects.toBeInstanceOf(JobCancelledError);
  expect([...listOutputPaths(), ...(await listJobs())]).toEqual([]);
});

test('keeps the screen awake only while it builds', async () => {
  await startExport();

  expect(fixture.platform.device.setKeepAwake.mock.calls.map(([, isActive]) => isActive)).toEqual([
    true,
    false,
  ]);
});

test('deletes the oldest job and its file beyond the kept count', async () => {
  const oldestFile = await exportFile(fixture, { format: 'csv' });
  const [oldestJob] = await listJobs();
  await fixture.context.commitChanges({
    save: { exportJobs: [{ ...oldestJob, createdAt: '2020-01-01T00:00:00.000Z' }] },
  });

  for (let count = 0; count < KEPT_DONE_JOB_COUNT; count++) await startExport({ format: 'csv' });

  expect(await listJobs()).toHaveLength(KEPT_DONE_JOB_COUNT);
  expect(listOutputPaths()).not.toContain(oldestFile.path);
});
