// Builds src/assets/tiles/world.pmtiles from Natural Earth's 1:10m countries (the world-atlas package).
// Usage: node scripts/buildWorldTiles.js [path of ogr2ogr, GDAL 3.8 or later]
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { feature, mesh } = require('topojson-client');
const topology = require('world-atlas/countries-10m.json');

const OUTPUT_PATH = path.join(__dirname, '../src/assets/tiles/world.pmtiles');
const MAX_ZOOM = 6;
const MAX_SIZE_BYTES = 5_000_000;
const MAX_MERCATOR_LATITUDE = 85.0511287;
const WORLD_BOUNDS = [-180, -MAX_MERCATOR_LATITUDE, 180, MAX_MERCATOR_LATITUDE];
// In tile units, of which 8 make one screen point.
const SIMPLIFICATION_TOLERANCE = 2;

/** world-atlas is spherical: a line can step from 180 to -180. The result continues past ±180 instead. */
function unwrapLongitudes(positions) {
  let previousLon = positions[0][0];
  return positions.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

/** An unwrapped ring that ends 360° from its start encloses a pole. Only Antarctica's does. */
function closeRingAtSouthPole(ring) {
  const [startLon] = ring[0];
  const [endLon] = ring.at(-1);
  if (Math.abs(endLon - startLon) < 180) return ring;
  return [...ring, [endLon, -90], [startLon, -90], ring[0]];
}

function shiftLongitudes(positions, offsetDegrees) {
  return positions.map(([lon, lat]) => [lon + offsetDegrees, lat]);
}

/** The offsets of the copies of `positions` that overlap the world. ogr2ogr clips each copy to it. */
function getWorldOffsets(positions) {
  return [-360, 0, 360].filter((offset) => positions.some(([lon]) => Math.abs(lon + offset) < 180));
}

function buildLandGeometries() {
  const [land] = feature(topology, topology.objects.land).features;
  return land.geometry.coordinates.flatMap((sphericalRings) => {
    const [shell, ...holes] = sphericalRings.map(unwrapLongitudes).map(closeRingAtSouthPole);
    const shellLons = shell.map(([lon]) => lon).sort((a, b) => a - b);
    const centerLon = (shellLons[0] + shellLons.at(-1)) / 2;
    // Each ring is unwrapped separately, so a hole can be 360° away from its shell.
    const alignedHoles = holes.map((hole) =>
      shiftLongitudes(hole, 360 * Math.round((centerLon - hole[0][0]) / 360)),
    );
    return getWorldOffsets(shell).map((offset) => ({
      type: 'Polygon',
      coordinates: [shell, ...alignedHoles].map((ring) => shiftLongitudes(ring, offset)),
    }));
  });
}

/** Removes the segments along ±180, where the source data cuts some islands in two. */
function splitAtAntimeridianSegments(positions) {
  const lines = [[]];
  positions.forEach((position, index) => {
    const isAlongAntimeridian =
      index > 0 && Math.abs(position[0]) === 180 && Math.abs(positions[index - 1][0]) === 180;
    if (isAlongAntimeridian) lines.push([]);
    lines.at(-1).push(position);
  });
  return lines.filter((line) => line.length > 1);
}

/** `filterArc` receives the countries on both sides of an arc; a coast has the same country twice. */
function buildLineGeometries(filterArc) {
  return mesh(topology, topology.objects.countries, filterArc)
    .coordinates.flatMap(splitAtAntimeridianSegments)
    .map(unwrapLongitudes)
    .flatMap((line) =>
      getWorldOffsets(line).map((offset) => ({
        type: 'LineString',
        coordinates: shiftLongitudes(line, offset),
      })),
    );
}

function writeGeoJson(filePath, geometries) {
  const features = geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry }));
  fs.writeFileSync(filePath, JSON.stringify({ type: 'FeatureCollection', features }));
}

function buildWorldTiles(ogr2ogrPath, temporaryDirectory) {
  const runOgr2ogr = (...cliArguments) =>
    execFileSync(ogr2ogrPath, cliArguments.flat().map(String), { stdio: 'inherit' });
  const geometriesByLayer = {
    land: buildLandGeometries(),
    coast: buildLineGeometries((left, right) => left === right),
    borders: buildLineGeometries((left, right) => left !== right),
  };

  const geoPackagePath = path.join(temporaryDirectory, 'world.gpkg');
  for (const [layerName, geometries] of Object.entries(geometriesByLayer)) {
    const geoJsonPath = path.join(temporaryDirectory, `${layerName}.geojson`);
    const validPath = path.join(temporaryDirectory, `${layerName}.gpkg`);
    writeGeoJson(geoJsonPath, geometries);
    // A separate run, because ogr2ogr clips before it repairs and cannot clip an invalid polygon.
    runOgr2ogr(validPath, geoJsonPath, '-makevalid', ['-nlt', 'GEOMETRY']);
    runOgr2ogr(geoPackagePath, validPath, '-append', ['-nln', layerName], ['-clipsrc', ...WORLD_BOUNDS]);
  }

  const tilesPath = path.join(temporaryDirectory, 'world.pmtiles');
  runOgr2ogr(
    tilesPath,
    geoPackagePath,
    ['-dsco', 'NAME=Natural Earth'],
    ['-dsco', 'MINZOOM=0'],
    ['-dsco', `MAXZOOM=${MAX_ZOOM}`],
    ['-dsco', `SIMPLIFICATION=${SIMPLIFICATION_TOLERANCE}`],
  );
  const { size } = fs.statSync(tilesPath);
  if (size > MAX_SIZE_BYTES) throw new Error(`Tile set is ${size} bytes; expected at most ${MAX_SIZE_BYTES}`);
  fs.copyFileSync(tilesPath, OUTPUT_PATH);
  console.log(`Wrote ${size} bytes to ${OUTPUT_PATH}`);
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lithopin-tiles-'));
try {
  buildWorldTiles(process.argv[2] ?? 'ogr2ogr', temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
