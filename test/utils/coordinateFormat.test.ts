import { formatCoordinates, formatDecimalDegrees, formatDms } from '@/utils/coordinateFormat';

test.each([
  [151.2, 'lon', `151°12'00.00"E`],
  [10.999999, 'lat', `11°00'00.00"N`],
  [-30.749148, 'lat', `30°44'56.93"S`],
  [-0.5, 'lon', `0°30'00.00"W`],
  [-0.0000001, 'lat', `0°00'00.00"N`],
])('formats %d (%s) as %s', (degrees, axis, expected) => {
  expect(formatDms(degrees, axis)).toBe(expected);
});

test('drops the sign of a value that rounds to zero', () => {
  expect(formatDecimalDegrees(-0.0000001)).toBe('0.000000');
});

test('shows decimal degrees to six places', () => {
  expect(formatCoordinates({ lat: -33.5, lon: 151.2 }, 'dd')).toBe('−33.500000, 151.200000');
});
