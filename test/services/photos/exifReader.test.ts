import { readExifCoordinates, readExifTime } from '@/services/photos/exifReader';

describe('readExifCoordinates', () => {
  test.each([
    [
      'magnitudes with references',
      { GPSLatitude: 12.5, GPSLatitudeRef: 'S', GPSLongitude: 45.25, GPSLongitudeRef: 'W' },
    ],
    [
      'signed values with references',
      { GPSLatitude: -12.5, GPSLatitudeRef: 'S', GPSLongitude: -45.25, GPSLongitudeRef: 'W' },
    ],
    ['signed values alone', { GPSLatitude: -12.5, GPSLongitude: -45.25 }],
  ])('reads %s', (_name, exif) => {
    expect(readExifCoordinates(exif)).toEqual({ lat: -12.5, lon: -45.25 });
  });

  test('reads a position on the equator', () => {
    expect(readExifCoordinates({ GPSLatitude: 0, GPSLongitude: 32.5 })).toEqual({ lat: 0, lon: 32.5 });
  });

  test.each([
    {},
    { GPSLatitude: 0, GPSLongitude: 0 },
    { GPSLatitude: 12 },
    { GPSLatitude: 255, GPSLongitude: 1 },
  ])('finds no position in %j', (exif) => {
    expect(readExifCoordinates(exif)).toBeNull();
  });
});

describe('readExifTime', () => {
  test('uses the offset tag', () => {
    expect(readExifTime({ DateTimeOriginal: '2026:03:02 08:30:00', OffsetTimeOriginal: '-03:30' })).toEqual({
      takenAt: '2026-03-02T12:00:00.000Z',
      takenAtOffsetMinutes: -210,
    });
  });

  test('uses the device zone when there is no offset tag', () => {
    expect(readExifTime({ DateTimeOriginal: '2026:07:02 08:30:00' }).takenAt).toBe(
      new Date(2026, 6, 2, 8, 30).toISOString(),
    );
  });

  test.each([{}, { DateTimeOriginal: '0000:00:00 00:00:00' }])('finds no time in %j', (exif) => {
    expect(readExifTime(exif)).toBeNull();
  });
});
