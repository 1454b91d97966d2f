import type { JobControl } from '@/services/jobs';
import { UserFacingError } from '@/utils/errors';

import { buildFeatureContent, type PlanFeature } from './featureTable';
import { UNREADABLE_GEOMETRY, isRecord, listGeometryParts } from './geometryParts';
import { PlanRefusedError } from './importErrors';
import type { PlanContent } from './planImport.types';

const WGS84_CRS_PATTERN = /(^|[:/])(CRS:?84h?|4326|4979)$/i;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new PlanRefusedError('damaged', error);
  }
}

/** RFC 7946 removed `crs`, but GIS programs still write it for projected layers. */
function checkCrs(geoJsonObject: unknown): void {
  if (!isRecord(geoJsonObject) || !isRecord(geoJsonObject.crs)) return;
  const { properties } = geoJsonObject.crs;
  const crsName = String((isRecord(properties) && (properties.name ?? properties.code)) || 'unnamed');
  if (WGS84_CRS_PATTERN.test(crsName)) return;
  throw new UserFacingError(
    `This file’s coordinate system (${crsName}) is not WGS84. Export it again with the CRS set to WGS84 (EPSG:4326).`,
  );
}

function* readFeatures(features: unknown[]): Generator<PlanFeature> {
  for (const feature of features) {
    if (!isRecord(feature)) {
      yield { properties: {}, parts: [UNREADABLE_GEOMETRY] };
      continue;
    }
    checkCrs(feature);
    checkCrs(feature.geometry);
    yield {
      properties: { ...(isRecord(feature.properties) ? feature.properties : {}), 'Feature ID': feature.id },
      parts: listGeometryParts(feature.geometry),
    };
  }
}

function listRootFeatures(root: unknown): unknown[] {
  if (isRecord(root)) {
    if (root.type === 'FeatureCollection' && Array.isArray(root.features)) return root.features;
    if (root.type === 'Feature') return [root];
    if (root.coordinates ?? root.geometries) return [{ geometry: root }];
  }
  throw new PlanRefusedError('unsupported');
}

export function readGeoJson(text: string, control: JobControl): Promise<PlanContent> {
  const root = parseJson(text);
  checkCrs(root);
  return buildFeatureContent(readFeatures(listRootFeatures(root)), 'Feature', control);
}
