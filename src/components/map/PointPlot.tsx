import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { fitCamera, projectToScreen } from '@/services/map/projection';
import { colors } from '@/theme/colors';
import type { Coordinates } from '@/types/geo.types';
import type { ViewSize } from '@/types/map.types';

const PADDING = { x: 10, y: 10 };
const MAX_SPARSE_POINT_COUNT = 40;

/** Points as dots, north up, for the navy ground. One path holds them all: each dot is a round line cap. */
export function PointPlot({
  points,
  size,
}: {
  points: readonly Coordinates[];
  size: ViewSize;
}): ReactElement {
  const viewport = { ...fitCamera(points, size, { padding: PADDING }), ...size };
  const dots = points.map((point) => {
    const { x, y } = projectToScreen(viewport, point);
    return `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`;
  });
  return (
    <Svg {...size} aria-hidden>
      <Path
        d={dots.join('')}
        stroke={colors.highlight}
        strokeWidth={points.length > MAX_SPARSE_POINT_COUNT ? 3 : 5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
