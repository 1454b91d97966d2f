import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';

import type { MapOverlay } from '@/types/map.types';

interface NativeMapOverlayProps extends MapOverlay {
  /** The top layer of the preceding overlays; undefined for the first overlay. */
  previousLayerId: string | undefined;
}

function OverlaySource({ id, data, layers, previousLayerId }: NativeMapOverlayProps): ReactElement {
  // After a style change Android adds the sources back in hash order, so `afterId` fixes the layer order.
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map((layer, index) => (
        <Layer key={layer.id} {...layer} afterId={layers[index - 1]?.id ?? previousLayerId} />
      ))}
    </GeoJSONSource>
  );
}

/** GeoJSONSource serializes `data` on every render. The other props are constant for an overlay. */
export const NativeMapOverlay = memo(OverlaySource, (previous, next) => previous.data === next.data);
