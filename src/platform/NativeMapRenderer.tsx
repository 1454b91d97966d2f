import {
  Camera,
  type CameraRef,
  type LngLat,
  Map as MapLibreMap,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/types/geo.types';
import type { MapCamera, MapOverlay, MapRendererProps } from '@/types/map.types';
import { logError } from '@/utils/errors';

import { NativeMapMarker } from './NativeMapMarker';
import { NativeMapOverlay } from './NativeMapOverlay';

const CAMERA_ANIMATION_MS = 400;

/** A longitude in a repeated copy of the world can be outside ±180. */
function toCoordinates([lon, lat]: LngLat): Coordinates {
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

function toMapCamera({ center, zoom }: ViewState): MapCamera {
  return { center: toCoordinates(center), zoom };
}

function toCameraOptions({ center, zoom }: MapCamera): { center: LngLat; zoom: number } {
  return { center: [center.lon, center.lat], zoom };
}

function getTopLayerId(overlays: MapOverlay[]): string | undefined {
  return overlays.flatMap(({ layers }) => layers).at(-1)?.id;
}

export function NativeMapRenderer({ ref, ...props }: MapRendererProps): ReactElement {
  const { mapStyle, initialCamera, maxZoom, overlays, markers, isInteractive } = props;
  const [initialViewState] = useState(() => toCameraOptions(initialCamera));
  const cameraRef = useRef<CameraRef>(null);
  // Until the first style loads, a camera command throws or is dropped, and the native camera may still be
  // at its default position instead of `initialCamera`.
  const isLoadedRef = useRef(false);
  const pendingCameraRef = useRef<MapCamera>(null);

  function moveCamera(camera: MapCamera): void {
    if (!isLoadedRef.current) {
      pendingCameraRef.current = camera;
      return;
    }
    cameraRef.current
      ?.setStop({ ...toCameraOptions(camera), duration: CAMERA_ANIMATION_MS, easing: 'ease' })
      .catch((error: unknown) => logError('moveCamera', error));
  }

  function handleStyleLoad(): void {
    isLoadedRef.current = true;
    if (pendingCameraRef.current) moveCamera(pendingCameraRef.current);
    pendingCameraRef.current = null;
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <View style={styles.container} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapLibreMap
        testID="map"
        mapStyle={mapStyle}
        // Android's default SurfaceView ignores its parent's rounded corners and screen transitions.
        androidView="texture"
        dragPan={isInteractive}
        touchZoom={isInteractive}
        doubleTapZoom={isInteractive}
        doubleTapHoldZoom={isInteractive}
        touchRotate={false}
        touchPitch={false}
        attribution={false}
        logo={false}
        compass={false}
        onDidFinishLoadingStyle={handleStyleLoad}
        onRegionIsChanging={({ nativeEvent }) => {
          if (isLoadedRef.current) props.onCameraMove?.(toMapCamera(nativeEvent));
        }}
        onRegionDidChange={({ nativeEvent }) => {
          if (isLoadedRef.current) props.onCameraIdle?.(toMapCamera(nativeEvent));
        }}
        onPress={({ nativeEvent }) => props.onPress?.(toCoordinates(nativeEvent.lngLat))}
      >
        <Camera ref={cameraRef} testID="map-camera" initialViewState={initialViewState} maxZoom={maxZoom} />
        {overlays.map((overlay, index) => (
          <NativeMapOverlay
            key={overlay.id}
            {...overlay}
            previousLayerId={getTopLayerId(overlays.slice(0, index))}
          />
        ))}
        {markers.map((marker) => (
          <NativeMapMarker key={marker.id} {...marker} />
        ))}
      </MapLibreMap>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android does not clip markers to the map.
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
