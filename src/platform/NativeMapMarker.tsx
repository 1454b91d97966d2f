import { Marker } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';

import type { MapMarker } from '@/types/map.types';

export function NativeMapMarker({ id, coordinates, offset, element, onPress }: MapMarker): ReactElement {
  return (
    <Marker
      id={id}
      lngLat={[coordinates.lon, coordinates.lat]}
      anchor="center"
      offset={[offset.x, offset.y]}
      onPress={(event) => {
        // The event would otherwise bubble to the map's `onPress`.
        event.stopPropagation();
        onPress();
      }}
    >
      {element}
    </Marker>
  );
}
