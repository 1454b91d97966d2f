import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileSharer } from '@/platform/fileSharer';
import { saveToDevice } from '@/platform/saveToDevice';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const KMZ_MIME_TYPE = 'application/vnd.google-earth.kmz';

afterEach(() => jest.restoreAllMocks());

test('shares an encoded file URI with its MIME type', async () => {
  await createFileSharer().shareFile('exports/North Ridge.kmz', KMZ_MIME_TYPE);

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}exports/North%20Ridge.kmz`, {
    mimeType: KMZ_MIME_TYPE,
  });
});

test('opens a second share sheet only after the first has closed', async () => {
  let isSheetOpen = false;
  jest.mocked(shareAsync).mockImplementation(async () => {
    if (isSheetOpen) throw new Error('Another share request is being processed now.');
    isSheetOpen = true;
    await new Promise((resolve) => setTimeout(resolve, 0));
    isSheetOpen = false;
  });
  const { shareFile } = createFileSharer();

  const shares = [shareFile('exports/a.kmz', KMZ_MIME_TYPE), shareFile('exports/b.kmz', KMZ_MIME_TYPE)];

  await expect(Promise.all(shares)).resolves.toHaveLength(2);
});

test('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));

  await expect(createFileSharer().shareFile('exports/a.kmz', KMZ_MIME_TYPE)).rejects.toThrow(
    'Failed to share',
  );
});

test.each([
  ['android', saveToDevice],
  ['ios', null],
] as const)('selects saveToDevice for %s', (os, expectedValue) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createFileSharer().saveToDevice).toBe(expectedValue);
});
