import * as fc from 'fast-check';

import { parseEasting, parseNorthing, parseUtmZone } from '@/services/location/utmParser';
import { formatCoordinates } from '@/utils/coordinateFormat';
import { measureDistanceM } from '@/utils/geometry';
import { convertFromUtm, convertToUtm } from '@/utils/utm';

import { PROPERTY_SETTINGS } from '../support/propertySettings';

test.each([
  [-33.5, 151.2, '56 south, 332795 E, 6291831 N'],
  [60.5, 4.5, '32 north, 252929 E, 6715548 N'],
  [85, 4.5, '85.000000, 4.500000'],
])('shows %d, %d in UTM as %s', (lat, lon, expected) => {
  expect(formatCoordinates({ lat, lon }, 'utm')).toBe(expected);
});

test.each([
  ['north', '37.046222, −75.000000'],
  ['south', '−53.249267, −75.000000'],
])('reads zone 18 %s, 500000, 4100000 as %s', (hemisphere, expected) => {
  expect(
    formatCoordinates(convertFromUtm({ zone: 18, hemisphere, easting: 500_000, northing: 4_100_000 }), 'dd'),
  ).toBe(expected);
});

test.each([
  [60, 900_000, -1],
  [1, 100_000, 1],
])('wraps the longitude of zone %d, easting %d across the antimeridian', (zone, easting, expectedSign) => {
  const { lon } = convertFromUtm({ zone, hemisphere: 'north', easting, northing: 4_100_000 });

  expect(lon).toBeCloseTo(expectedSign * 178.5, 1);
});

test('converts any position between 80° S and 84° N there and back', () => {
  const buildDegrees = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(buildDegrees(-80, 84), buildDegrees(-180, 180), (lat, lon) => {
      expect(measureDistanceM({ lat, lon }, convertFromUtm(convertToUtm({ lat, lon })))).toBeLessThan(0.01);
    }),
    {
      ...PROPERTY_SETTINGS,
      examples: [
        [0, 180],
        [84, 0],
        [-80, -180],
      ],
    },
  );
});

test.each(['332795', '332 795', '332,795', '332.795', '332795 mE'])('reads the easting "%s"', (text) => {
  expect(parseEasting(text)).toEqual({ value: 332_795 });
});

test.each(['6,291,831.5', '6.291.831,5', '6291831,5'])('reads the northing "%s"', (text) => {
  expect(parseNorthing(text, 'south')).toEqual({ value: 6_291_831.5 });
});

test.each([
  [() => parseUtmZone('61'), 'Zone must be between 1 and 60'],
  [() => parseUtmZone('18S'), 'Type the zone number alone, then choose the hemisphere'],
  [() => parseEasting('6291831'), 'Easting must be between 100,000 and 900,000'],
  [() => parseNorthing('500000', 'south'), 'Northing must be between 1,110,000 and 10,000,000'],
])('refuses bad UTM input %# and names the cause', (parseInput, error) => {
  expect(parseInput()).toEqual({ error });
});
