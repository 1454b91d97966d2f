import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { pdfRenderer } from '@/platform/pdfRenderer';

import { clearFileSystem, readDocumentText, writeCacheFile } from './support/mockFileSystem';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const A4_LAYOUT = { widthPt: 595, heightPt: 842, marginPt: 36 };

beforeEach(() => {
  clearFileSystem();
  jest
    .mocked(printToFileAsync)
    .mockImplementation(async () => ({ uri: writeCacheFile('5F0C2A.pdf', '%PDF'), numberOfPages: 1 }));
});

test('prints the HTML with the page layout and no system font scaling', async () => {
  await pdfRenderer.renderPdf('<p>Report</p>', A4_LAYOUT, 'tmp/report.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('moves the randomly named result from the cache to outputPath', async () => {
  await pdfRenderer.renderPdf('<p>Report</p>', A4_LAYOUT, 'tmp/report.pdf');

  expect(await readDocumentText('tmp/report.pdf')).toBe('%PDF');
  expect(Paths.cache.list()).toEqual([]);
});

test('rejects when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('PDF write failed'));

  await expect(pdfRenderer.renderPdf('', A4_LAYOUT, 'tmp/report.pdf')).rejects.toThrow('PDF write failed');
});
