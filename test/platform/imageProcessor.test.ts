import { Paths } from 'expo-file-system';

import { imageProcessor } from '@/platform/imageProcessor';

import { clearFileSystem, readDocumentText, writeCacheFile } from './support/mockFileSystem';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const { ImageManipulator } = jest.requireMock('expo-image-manipulator');
const REQUEST = {
  sourceUri: 'file:///picker/a.heic',
  outputPath: 'photos/a.jpg',
  maxEdgePx: 1920,
  quality: 0.7,
};

/** As on both platforms, `resize` applies to the next render and `saveAsync` writes to the cache. */
function mockSourceImage(width: number, height: number) {
  let size = { width, height };
  const unreleasedObjects = new Set<object>();
  const saveAsync = jest.fn(async () => ({ uri: writeCacheFile('result.jpg', 'JPEG'), ...size }));

  function createSharedObject<Members extends object>(members: Members) {
    unreleasedObjects.add(members);
    return { ...members, release: () => unreleasedObjects.delete(members) };
  }

  const context = createSharedObject({
    resize: jest.fn((targetSize) => (size = targetSize)),
    renderAsync: jest.fn(async () => createSharedObject({ ...size, saveAsync })),
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, saveAsync, unreleasedObjects };
}

beforeEach(clearFileSystem);

test.each([
  [4032, 3024, { widthPx: 1920, heightPx: 1440 }],
  [3024, 4032, { widthPx: 1440, heightPx: 1920 }],
  [8000, 1, { widthPx: 1920, heightPx: 1 }],
])('fits a %d x %d image within maxEdgePx', async (width, height, expectedSize) => {
  mockSourceImage(width, height);

  expect(await imageProcessor.transcodeToJpeg(REQUEST)).toEqual(expectedSize);
});

test.each([1920, null])('does not resize an 800 x 600 image for maxEdgePx %s', async (maxEdgePx) => {
  const { context } = mockSourceImage(800, 600);

  await imageProcessor.transcodeToJpeg({ ...REQUEST, maxEdgePx });

  expect(context.resize).not.toHaveBeenCalled();
});

test('encodes sourceUri as a JPEG at the requested quality', async () => {
  const { saveAsync } = mockSourceImage(800, 600);

  await imageProcessor.transcodeToJpeg(REQUEST);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(REQUEST.sourceUri);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('moves the result from the cache to outputPath', async () => {
  mockSourceImage(800, 600);

  await imageProcessor.transcodeToJpeg(REQUEST);

  expect(await readDocumentText('photos/a.jpg')).toBe('JPEG');
  expect(Paths.cache.list()).toEqual([]);
});

test('releases every native object after success', async () => {
  const { unreleasedObjects } = mockSourceImage(4032, 3024);

  await imageProcessor.transcodeToJpeg(REQUEST);

  expect(unreleasedObjects.size).toBe(0);
});

test('releases every native object when decoding fails', async () => {
  const { context, unreleasedObjects } = mockSourceImage(4032, 3024);
  context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(imageProcessor.transcodeToJpeg(REQUEST)).rejects.toThrow('Loading bitmap failed');
  expect(unreleasedObjects.size).toBe(0);
});

test('releases every native object when saving fails', async () => {
  const { saveAsync, unreleasedObjects } = mockSourceImage(4032, 3024);
  saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(imageProcessor.transcodeToJpeg(REQUEST)).rejects.toThrow('No space left');
  expect(unreleasedObjects.size).toBe(0);
});
