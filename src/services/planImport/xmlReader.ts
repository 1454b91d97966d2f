import { kmlGen } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import type { JobControl } from '@/services/jobs';

import { buildFeatureContent, type FeaturePart, type PlanFeature } from './featureTable';
import { UNREADABLE_GEOMETRY, listGeometryParts } from './geometryParts';
import { PlanRefusedError } from './importErrors';
import { checkPointCount } from './importLimits';
import type { PlanContent } from './planImport.types';

const POINT_TAG_PATTERN = /<(Point|wpt)[\s>]/g;
// togeojson adds these to the properties, and none can be an ID.
const KML_STYLE_PROPERTY_PATTERN = /^(style(Url|Hash|MapHash)|(icon|label|stroke|fill)(-.+)?)$/;
const GPX_PROPERTY_TAGS = ['name', 'cmt', 'desc'];

function parseXml(text: string): Document {
  function refuseFile(cause: unknown): never {
    throw new PlanRefusedError('damaged', cause);
  }
  const errorHandler = { warning: refuseFile, error: refuseFile, fatalError: refuseFile };
  const xmlDocument = new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
  if (!xmlDocument.documentElement) throw new PlanRefusedError('damaged');
  return xmlDocument;
}

function listElements(parent: Document | Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

function getChildText(parent: Element, tagName: string): string {
  return listElements(parent, tagName)[0]?.textContent ?? '';
}

function readKmlPoint(point: Element): FeaturePart {
  const position = getChildText(point, 'coordinates').split(',');
  // More than longitude, latitude and altitude: decimal commas, or several positions.
  return position.length > 3 ? UNREADABLE_GEOMETRY : { position };
}

/** Points come from the elements, because togeojson drops or shifts the values that it cannot parse. */
function* readKmlFeatures(xmlDocument: Document): Generator<PlanFeature> {
  // kmlGen yields one feature per Placemark, in order, before overlays and links.
  const features = kmlGen(xmlDocument);
  for (const placemark of listElements(xmlDocument, 'Placemark')) {
    const { value: feature } = features.next();
    const properties = Object.entries(feature.properties).filter(
      ([name]) => !KML_STYLE_PROPERTY_PATTERN.test(name),
    );
    const shapes = listGeometryParts(feature.geometry).filter((part) => 'skipped' in part);
    yield {
      properties: Object.fromEntries(properties),
      parts: [...listElements(placemark, 'Point').map(readKmlPoint), ...shapes],
    };
  }
  yield* listSkippedFeatures(xmlDocument, 'NetworkLink', 'link');
}

/** togeojson is not used here: it omits a waypoint with no position, and reads lat="36,45" as 36. */
function* readGpxFeatures(xmlDocument: Document): Generator<PlanFeature> {
  for (const waypoint of listElements(xmlDocument, 'wpt')) {
    yield {
      properties: Object.fromEntries(GPX_PROPERTY_TAGS.map((tag) => [tag, getChildText(waypoint, tag)])),
      parts: [{ position: [waypoint.getAttribute('lon'), waypoint.getAttribute('lat')] }],
    };
  }
  yield* listSkippedFeatures(xmlDocument, 'trk', 'line');
  yield* listSkippedFeatures(xmlDocument, 'rte', 'line');
}

function listSkippedFeatures(
  xmlDocument: Document,
  tagName: string,
  skipped: 'line' | 'link',
): PlanFeature[] {
  return listElements(xmlDocument, tagName).map(() => ({ properties: {}, parts: [{ skipped }] }));
}

/** Reads KML or GPX. xmldom loads no external entity, and nothing here resolves a link. */
export function readXml(text: string, control: JobControl): Promise<PlanContent> {
  const rootName = /<(kml|gpx)[\s>]/.exec(text)?.[1];
  if (!rootName) throw new PlanRefusedError('unsupported');
  // xmldom closes open elements at the end of the text without reporting it.
  if (!text.includes(`</${rootName}`)) throw new PlanRefusedError('damaged');
  checkPointCount(text.match(POINT_TAG_PATTERN)?.length ?? 0);
  const xmlDocument = parseXml(text);
  return rootName === 'kml'
    ? buildFeatureContent(readKmlFeatures(xmlDocument), 'Placemark', control)
    : buildFeatureContent(readGpxFeatures(xmlDocument), 'Waypoint', control);
}
