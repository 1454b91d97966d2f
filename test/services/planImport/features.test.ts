import { zipSync } from 'fflate';

import { buildKml, buildPlacemark, previewPlan, readPlan } from './planFixtures';

const POINT = { pointId: '007', lat: 36.5, lon: -109.25 };
const LINE = '<Placemark><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark>';
const POLYGON =
  '<Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>1,2 3,4 5,2 1,2</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>';
const LINK = '<NetworkLink><Link><href>other.kml</href></Link></NetworkLink>';

function buildGeoJson(properties, geometry = { type: 'Point', coordinates: [-109.25, 36.5] }, members = {}) {
  return JSON.stringify({
    type: 'FeatureCollection',
    ...members,
    features: [{ type: 'Feature', properties, geometry }],
  });
}

const buildCrs = (name) => ({ crs: { type: 'name', properties: { name } } });

test.each([
  ['KML', buildKml(`<Folder>${buildPlacemark('007', '\n -109.25, 36.5 \n')}</Folder>`)],
  [
    'KMZ',
    zipSync({ 'files/icon.png': new Uint8Array(9), 'doc.kml': Buffer.from(buildKml(buildPlacemark('007'))) }),
  ],
  ['GPX', '<gpx><wpt lat="36.5" lon="-109.25"><name>007</name></wpt></gpx>'],
  ['GPX with decimal commas', '<gpx><wpt lat="36,5" lon="-109,25"><name>007</name></wpt></gpx>'],
  ['GeoJSON', buildGeoJson({ fid: 1, id: null, Name: '007' })],
  [
    'a GeoJSON MultiPoint',
    buildGeoJson({ id: '007' }, { type: 'MultiPoint', coordinates: [[-109.25, 36.5]] }),
  ],
  ['GeoJSON in CRS84', buildGeoJson({ id: '007' }, undefined, buildCrs('urn:ogc:def:crs:OGC:1.3:CRS84'))],
  [
    'a KML ID in ExtendedData',
    buildKml(
      '<Placemark><ExtendedData><Data name="site_id"><value>007</value></Data></ExtendedData><Point><coordinates>-109.25,36.5</coordinates></Point></Placemark>',
    ),
  ],
])('reads %s', async (_format, content) => {
  expect(await previewPlan(content)).toMatchObject({ newPoints: [POINT], problems: [] });
});

test('counts the KML features that are not points', async () => {
  const { skippedCounts } = await readPlan(
    buildKml(LINE + POLYGON + '<Placemark/>' + LINK + buildPlacemark('A')),
  );
  expect(skippedCounts).toEqual({ line: 1, polygon: 1, empty: 1, link: 1 });
});

test('does not follow a link to another document in the KMZ', async () => {
  const kmz = zipSync({
    'doc.kml': Buffer.from(buildKml(LINK)),
    'other.kml': Buffer.from(buildKml(buildPlacemark('A'))),
  });
  await expect(readPlan(kmz)).rejects.toThrow('This file has no points. 1 link to other files not opened.');
});

test('numbers unnamed points by their order among the points', async () => {
  const { newPoints } = await previewPlan(
    buildKml(buildPlacemark('') + LINE + buildPlacemark('B') + buildPlacemark('')),
  );
  expect(newPoints.map(({ pointId }) => pointId)).toEqual(['P-1', 'B', 'P-3']);
});

test.each([
  ['KML decimal commas', buildKml(buildPlacemark('A', '14,35,45,77')), 'Has a position that cannot be read'],
  ['a KML point with no longitude', buildKml(buildPlacemark('A', ',36.5,10')), 'Longitude is missing'],
  ['a waypoint with no latitude', '<gpx><wpt lon="1"><name>A</name></wpt></gpx>', 'Latitude is missing'],
  [
    'GeoJSON in metres',
    buildGeoJson({}, { type: 'Point', coordinates: [5e5, 4e6] }),
    'Latitude must be between',
  ],
])('lists %s', async (_form, content, cause) => {
  expect((await previewPlan(content)).problems).toEqual([
    { rowNumber: 1, cause: expect.stringContaining(cause) },
  ]);
});

test('refuses GeoJSON in another coordinate system', async () => {
  await expect(readPlan(buildGeoJson({}, undefined, buildCrs('EPSG:32612')))).rejects.toThrow(
    '(EPSG:32612) is not WGS84',
  );
});
