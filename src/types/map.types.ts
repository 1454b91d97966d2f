import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ReactElement, Ref } from 'react';

import type { Coordinates } from './geo.types';
import type { SampleType } from './sample.types';

/** The map is always north-up and flat. At `zoom` the world is 512 × 2^zoom points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** `west` is below `east`; across the antimeridian one of them lies outside ±180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

export interface MapViewport extends MapCamera, ViewSize {}

/** Points from the top left of the view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** A sample by its type, or a planned point that has no sample. */
export type PinKind = SampleType | 'pending' | 'skipped';

export interface MapPin extends Coordinates {
  /** `id` of the sample or planned point. */
  id: string;
  name: string;
  kind: PinKind;
  isQc: boolean;
}

export type OverlayLayer = Extract<LayerSpecification, { type: 'circle' | 'line' | 'fill' }>;

/** A GeoJSON source and the layers that draw it. Each layer's `source` is the overlay's `id`. */
export interface MapOverlay {
  id: string;
  /** Sent to the map again only when its identity changes. */
  data: FeatureCollection;
  /** Constant for an `id`. */
  layers: OverlayLayer[];
}

/** A view that follows a position. Text is drawn this way because the style has no glyphs. */
export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** From the position to the centre of `element`. */
  offset: ScreenPoint;
  element: ReactElement;
  /** Receives taps on the marker, which then do not reach the map's `onPress`. */
  onPress: () => void;
}

export interface MapHandle {
  /** Animates briefly, then reports `onCameraIdle`. */
  moveCamera(camera: MapCamera): void;
}

export interface MapRendererProps {
  ref?: Ref<MapHandle>;
  /** A new identity reloads the map, which keeps its camera and overlays. */
  mapStyle: StyleSpecification;
  initialCamera: MapCamera;
  maxZoom: number;
  /** Drawn in order, above the style. The list of ids is constant. */
  overlays: MapOverlay[];
  markers: MapMarker[];
  /** False ignores every gesture. */
  isInteractive: boolean;
  /** Called repeatedly while the camera moves. */
  onCameraMove?: (camera: MapCamera) => void;
  onCameraIdle?: (camera: MapCamera) => void;
  onPress?: (coordinates: Coordinates) => void;
}
