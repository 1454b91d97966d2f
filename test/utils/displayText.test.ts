import { formatAge, formatDay } from '@/utils/displayTime';
import { formatLength, measureDistanceM } from '@/utils/geometry';
import { formatByteSize, formatCount } from '@/utils/text';

test.each([
  [new Date(2027, 0, 10, 0, 5), 'Today'],
  [new Date(2027, 0, 9, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 8), '8 Jan'],
  [new Date(2026, 11, 14), '14 Dec 2026'],
])('names the local day of %s as %s', (date, expected) => {
  expect(formatDay(date.toISOString(), new Date(2027, 0, 10, 9))).toBe(expected);
});

test.each([
  [12_000, '12 s ago'],
  [200_000, '3 min ago'],
  [7_300_000, '2 h ago'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test.each([
  [106.4, '106 m'],
  [999.7, '1.0 km'],
  [1_340_000, '1,340 km'],
])('formats a length of %d m as %s', (lengthM, expected) => {
  expect(formatLength(lengthM)).toBe(expected);
});

test.each([
  [12_300, '12 kB'],
  [999_800, '1.0 MB'],
  [29_000_000, '29 MB'],
  [2_140_000_000, '2.1 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatByteSize(sizeBytes)).toBe(expected);
});

test.each([
  [1, '1 sample'],
  [10_000, '10,000 samples'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'sample')).toBe(expected);
});

test('measures the short way across the antimeridian', () => {
  const distanceM = measureDistanceM({ lat: -16.8, lon: 179.9995 }, { lat: -16.8, lon: -179.9995 });

  expect(formatLength(distanceM)).toBe('107 m');
});
