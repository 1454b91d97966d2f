import * as fc from 'fast-check';

import { parseCoordinate, splitCoordinatePair } from '@/services/location/coordinateParser';
import { formatDecimalDegrees, formatDms } from '@/utils/coordinateFormat';

import { PROPERTY_SETTINGS } from '../../support/propertySettings';

const longitudes = fc.double({ min: -180, max: 180, noNaN: true });

describe('parseCoordinate', () => {
  test.each([
    '-12.25',
    '-12,25',
    '−12.25',
    '12.25 s',
    'S12.25',
    '-12.25 S',
    ' 12.25° S ',
    `12°15'00"S`,
    '12º 15’ 00” S',
    `12°15'00''S`,
    '12:15:00S',
    '12 15.0 S',
  ])('reads %s as -12.25', (text) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ value: -12.25 });
  });

  test('applies the sign of a zero degree part to the minutes', () => {
    expect(parseCoordinate('-0 30 0', 'lat')).toEqual({ value: -0.5 });
  });

  test.each([
    ['0', 'lat', 0],
    ['-90', 'lat', -90],
    ['180', 'lon', 180],
  ])('accepts the boundary value %s as %s', (text, axis, value) => {
    expect(parseCoordinate(text, axis)).toEqual({ value });
  });

  test.each([
    ['', 'lat', 'Latitude is missing'],
    ['12abc', 'lat', 'Latitude must be a number'],
    ['1e1', 'lat', 'Latitude must be a number'],
    ['12.5 30', 'lat', 'Latitude must be a number'],
    ['N 12 S', 'lat', 'Latitude must be a number'],
    [`12°75'`, 'lat', 'Latitude minutes must be less than 60'],
    ['12 15 60', 'lat', 'Latitude seconds must be less than 60'],
    ['-12 N', 'lat', 'Latitude has a minus sign and N'],
    ['12 E', 'lat', 'Latitude takes N or S, not E'],
    ['95', 'lat', 'Latitude must be between −90 and 90'],
    ['180.000001', 'lon', 'Longitude must be between −180 and 180'],
  ])('rejects "%s" as %s with "%s"', (text, axis, expectedMessage) => {
    expect(parseCoordinate(text, axis).error).toContain(expectedMessage);
  });

  test.each([
    ['decimal degrees', formatDecimalDegrees],
    ['DMS', (degrees) => formatDms(degrees, 'lon')],
  ])('reads back any longitude formatted as %s', (_name, formatLongitude) => {
    fc.assert(
      fc.property(longitudes, (lon) => {
        expect(parseCoordinate(formatLongitude(lon), 'lon').value).toBeCloseTo(lon, 5);
      }),
      PROPERTY_SETTINGS,
    );
  });

  test('returns an error or an in-range value for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...`0123456789 .,-+°'"NSEW`) }), (text) => {
        const { value, error } = parseCoordinate(text, 'lat');
        expect(error !== undefined || Math.abs(value) <= 90).toBe(true);
      }),
      PROPERTY_SETTINGS,
    );
  });
});

describe('splitCoordinatePair', () => {
  test.each([
    ['-33.5, 151.2', '-33.5', '151.2'],
    ['-33.5,151.2', '-33.5', '151.2'],
    ['(-33.5 151.2)', '-33.5', '151.2'],
    ['-33,5; 151,2', '-33,5', '151,2'],
    [`33°30'00"S 151°12'00"E`, `33°30'00"S`, `151°12'00"E`],
    ['151.2 E, 33.5 S', '33.5 S', '151.2 E'],
  ])('splits %s', (text, lat, lon) => {
    expect(splitCoordinatePair(text)).toEqual({ lat, lon });
  });

  test.each(['-12,25', '12 15.0 S', '12 75', '33 30 151 12'])('leaves %s whole', (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  });
});
