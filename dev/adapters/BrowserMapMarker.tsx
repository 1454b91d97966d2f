import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/types/map.types';

interface BrowserMapMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
}

export function BrowserMapMarker({ map, marker }: BrowserMapMarkerProps): ReactElement {
  const { coordinates, offset, element, onPress } = marker;
  const [libraryMarker] = useState(() =>
    new Marker({ element: document.createElement('div') }).setLngLat(coordinates),
  );

  // A DOM listener, because React's would run after the map's own click listener.
  const handleClick = useEffectEvent((event: MouseEvent) => {
    event.stopPropagation();
    onPress();
  });

  useLayoutEffect(() => {
    const container = libraryMarker.getElement();
    container.addEventListener('click', handleClick);
    libraryMarker.addTo(map);
    return () => {
      container.removeEventListener('click', handleClick);
      libraryMarker.remove();
    };
  }, [libraryMarker, map]);

  useLayoutEffect(() => {
    libraryMarker.setLngLat([coordinates.lon, coordinates.lat]).setOffset([offset.x, offset.y]);
  }, [libraryMarker, coordinates.lon, coordinates.lat, offset.x, offset.y]);

  return createPortal(element, libraryMarker.getElement());
}
