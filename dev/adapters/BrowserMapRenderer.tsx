import { type GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { MapCamera, MapOverlay, MapRendererProps } from '@/types/map.types';
import { logError } from '@/utils/errors';

import { BrowserMapMarker } from './BrowserMapMarker';

const CAMERA_ANIMATION_MS = 400;

function getCamera(map: MapLibreMap): MapCamera {
  const { lat, lng } = map.getCenter().wrap();
  return { center: { lat, lon: lng }, zoom: map.getZoom() };
}

function addOverlays(map: MapLibreMap, overlays: MapOverlay[]): void {
  for (const { id, data, layers } of overlays) {
    map.addSource(id, { type: 'geojson', data });
    for (const layer of layers) map.addLayer(layer);
  }
}

/** Updates the source's data. Until the style has loaded there is no source; `addOverlays` then adds it. */
function OverlayData({ map, overlay }: { map: MapLibreMap; overlay: MapOverlay }): null {
  const { id, data } = overlay;
  useEffect(() => {
    map
      .getSource<GeoJSONSource>(id)
      ?.setData(data)
      .catch((error: unknown) => logError(`setData(${id})`, error));
  }, [map, id, data]);
  return null;
}

export function BrowserMapRenderer({ ref, ...props }: MapRendererProps): ReactElement {
  const { mapStyle, initialCamera, maxZoom, overlays, markers, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const handleStyleLoad = useEffectEvent((target: MapLibreMap) => addOverlays(target, overlays));
  const handleMove = useEffectEvent((target: MapLibreMap) => props.onCameraMove?.(getCamera(target)));
  const handleMoveEnd = useEffectEvent((target: MapLibreMap) => props.onCameraIdle?.(getCamera(target)));
  const handleClick = useEffectEvent((lat: number, lon: number) => props.onPress?.({ lat, lon }));

  const createMap = useEffectEvent((container: HTMLElement) => {
    const newMap = new MapLibreMap({
      container,
      center: initialCamera.center,
      zoom: initialCamera.zoom,
      maxZoom,
      maxPitch: 0,
      interactive: isInteractive,
      dragRotate: false,
      touchPitch: false,
      attributionControl: false,
      locale: { 'Map.Title': 'Map' },
      // The library would resize a hidden map to 400 x 300 px, which can move its camera.
      trackResize: false,
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    newMap.on('style.load', () => handleStyleLoad(newMap));
    newMap.on('move', () => handleMove(newMap));
    newMap.on('moveend', () => handleMoveEnd(newMap));
    newMap.on('click', ({ lngLat }) => handleClick(lngLat.lat, lngLat.wrap().lng));
    return newMap;
  });

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (!container) throw new Error('BrowserMapRenderer has no container element');
    const newMap = createMap(container);
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth > 0 && container.clientHeight > 0) newMap.resize();
    });
    resizeObserver.observe(container);
    mapRef.current = newMap;
    setMap(newMap);
    return () => {
      resizeObserver.disconnect();
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.setStyle(mapStyle, { diff: false });
  }, [map, mapStyle]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: ({ center, zoom }) =>
        mapRef.current?.easeTo({ center, zoom, duration: CAMERA_ANIMATION_MS }),
    }),
    [],
  );

  return (
    <div ref={containerRef} style={{ ...containerStyle, pointerEvents: isInteractive ? 'auto' : 'none' }}>
      {map && overlays.map((overlay) => <OverlayData key={overlay.id} map={map} overlay={overlay} />)}
      {map && markers.map((marker) => <BrowserMapMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}

const containerStyle: CSSProperties = { position: 'absolute', inset: 0 };
