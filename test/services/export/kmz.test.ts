import * as ExifReader from 'exifreader';

import { MAX_EXIF_SEGMENT_BYTES } from '@/services/export/jpegTags';

import { TINY_JPEG } from '../../fakes/fakeImageProcessor';
import { createTestContext } from '../../support/testContext';
import { exportKmz, findElements } from './exportReaders';

let fixture;
beforeEach(async () => {
  fixture = await createTestContext();
});

async function exportPhoto(sampleOverrides, photoOverrides = {}) {
  await fixture.insertPhoto(await fixture.insertSample(sampleOverrides), photoOverrides);
  return Buffer.from((await exportKmz(fixture)).entries['files/SS-001_1.jpg']);
}

test('holds doc.kml first, then the photos that the balloons refer to', async () => {
  const sample = await fixture.insertSample();
  await fixture.insertPhoto(sample);
  await fixture.insertPhoto(sample, { sortIndex: 1 });

  const { entries, placemarks } = await exportKmz(fixture);

  expect(Object.keys(entries)).toEqual(['doc.kml', 'files/SS-001_1.jpg', 'files/SS-001_2.jpg']);
  expect(placemarks[0].imageSources).toEqual(['files/SS-001_1.jpg', 'files/SS-001_2.jpg']);
});

test('holds no photo and no image tag when photos are excluded', async () => {
  await fixture.insertPhoto(await fixture.insertSample());

  const { entries, placemarks } = await exportKmz(fixture, { includePhotos: false });

  expect(Object.keys(entries)).toEqual(['doc.kml']);
  expect(placemarks[0].imageSources).toEqual([]);
});

test('puts one placemark per sample, oldest first, in one folder named after the project', async () => {
  await fixture.insertSample({ sampleId: 'B', capturedAt: '2026-03-01T03:00:00.000Z' });
  await fixture.insertSample({ sampleId: 'A', capturedAt: '2026-03-01T02:00:00.000Z' });

  const elements = findElements((await exportKmz(fixture)).kml, 'Folder');

  expect(elements).toHaveLength(1);
  expect(findElements(elements[0], 'name').map((name) => name.textContent)).toEqual([
    'North Ridge',
    'A',
    'B',
  ]);
});

test.each([
  [{ lat: -33.5, lon: 151.2, altitude: 76.24 }, '151.2,-33.5,76.2'],
  [{ lat: 48.5, lon: 9.25, altitude: null }, '9.25,48.5'],
  [{ lat: -0.0000001, lon: 0.000001, altitude: 0 }, '0.000001,0,0'],
])('writes the position %j as %s, whatever the region', async (position, expectedCoordinates) => {
  fixture.context.device.regionCode = 'DE';
  await fixture.insertSample(position);

  expect((await exportKmz(fixture)).placemarks[0].coordinates).toBe(expectedCoordinates);
});

test('shows the fields that have a value in the balloon table', async () => {
  await fixture.insertSample({ lithology: 'basalt', altitude: null });

  expect((await exportKmz(fixture)).placemarks[0].balloonRows).toEqual({
    'Sample ID': 'SS-001',
    Type: 'Soil',
    Latitude: '-33.500000',
    Longitude: '151.200000',
    Accuracy: '4 m',
    'Position source': 'GPS',
    Captured: '2026-03-01 12:00 +10:00',
    Lithology: 'basalt',
    Photos: '0',
  });
});

test('has attributes that GIS software shows as columns', async () => {
  await fixture.insertSample({ lithology: 'basalt' });

  const { placemarks } = await exportKmz(fixture);

  expect(placemarks[0].attributes).toMatchObject({ Lithology: 'basalt', Lat: '-33.5', Type: 'soil' });
});

test('states the local time at capture with its offset', async () => {
  await fixture.insertSample({ capturedAt: '2026-03-01T22:30:00.000Z', capturedAtOffsetMinutes: 600 });

  expect((await exportKmz(fixture)).placemarks[0].attributes.CapturedAt).toBe('2026-03-02T08:30:00+10:00');
});

test.each([
  [-12.5, -45.25],
  [60.123456, 10.999999],
])('tags a photo with the position %d, %d', async (lat, lon) => {
  const { gps } = ExifReader.load(await exportPhoto({ lat, lon }), { expanded: true });

  expect(gps.Latitude).toBeCloseTo(lat, 7);
  expect(gps.Longitude).toBeCloseTo(lon, 7);
});

test('tags a photo with its own local time and offset', async () => {
  const jpeg = await exportPhoto({}, { takenAt: '2026-03-02T01:15:20.000Z', takenAtOffsetMinutes: -210 });

  const tags = ExifReader.load(jpeg);
  expect(tags.DateTimeOriginal.description).toBe('2026:03:01 21:45:20');
  expect(tags.OffsetTimeOriginal.description).toBe('-03:30');
});

test('adds only one bounded segment to the stored JPEG', async () => {
  const jpeg = await exportPhoto({});

  const segmentBytes = 2 + jpeg.readUInt16BE(4);
  expect(jpeg.subarray(2 + segmentBytes)).toEqual(Buffer.from(TINY_JPEG.subarray(2)));
  expect(segmentBytes).toBeLessThanOrEqual(MAX_EXIF_SEGMENT_BYTES);
});

test('colours a pin by its sample type, in KML byte order', async () => {
  await fixture.insertSample({ type: 'water' });

  const { kml } = await exportKmz(fixture);

  const styleUrl = findElements(kml, 'styleUrl')[0].textContent;
  const style = findElements(kml, 'Style').find((element) => `#${element.getAttribute('id')}` === styleUrl);
  expect(findElements(style, 'color')[0].textContent).toBe('ffb86f0b');
});

test('contains no URL other than the KML namespace', async () => {
  await fixture.insertPhoto(await fixture.insertSample());

  const kmlText = Buffer.from((await exportKmz(fixture)).entries['doc.kml']).toString();

  expect(kmlText.match(/\w+:\/\/[^"<\s]+/g)).toEqual(['http://www.opengis.net/kml/2.2']);
});

test('gives a placemark its capture time as a timestamp', async () => {
  await fixture.insertSample({ capturedAt: '2026-03-01T22:30:00.000Z', capturedAtOffsetMinutes: 600 });

  const [timestamp] = findElements((await exportKmz(fixture)).kml, 'TimeStamp');

  expect(timestamp.textContent).toBe('2026-03-02T08:30:00+10:00');
});

test('lists the embedded photo files in an attribute', async () => {
  const sample = await fixture.insertSample();
  await fixture.insertPhoto(sample);
  await fixture.insertPhoto(sample, { sortIndex: 1 });

  const { placemarks } = await exportKmz(fixture);

  expect(placemarks[0].attributes.PhotoFiles).toBe('files/SS-001_1.jpg;files/SS-001_2.jpg');
});

test('has no photo file attribute when photos are excluded', async () => {
  await fixture.insertPhoto(await fixture.insertSample());

  const { placemarks } = await exportKmz(fixture, { includePhotos: false });

  expect(placemarks[0].attributes).not.toHaveProperty('PhotoFiles');
});
