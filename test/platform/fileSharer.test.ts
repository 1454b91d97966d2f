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

test('rejects when Android already has a share sheet open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await expect(createFileSharer().shareFile('exports/a.kmz', KMZ_MIME_TYPE)).rejects.toThrow(
    'Another share request',
  );
});

test.each([
  ['android', saveToDevice],
  ['ios', null],
] as const)('selects saveToDevice for %s', (os, expectedValue) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createFileSharer().saveToDevice).toBe(expectedValue);
});
