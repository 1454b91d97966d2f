import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme/colors';

/** The orange pin over three strata. */
export function StrataIllustration(): ReactElement {
  const height = Math.min(162, useWindowDimensions().height / 6);
  return (
    <Svg width={(height * 200) / 162} height={height} viewBox="0 0 200 162" aria-hidden>
      <Path d="M0 96C30 74 62 76 100 86S170 92 200 80V140H0Z" fill={colors.textOnPrimaryMuted} />
      <Path d="M0 120C36 102 66 104 102 114S168 116 200 104V150H0Z" fill={colors.illustrationAqua} />
      <Path
        d="M0 142C34 126 68 128 104 136S170 138 200 128V150Q200 162 188 162H12Q0 162 0 150Z"
        fill={colors.controlSelected}
      />
      <Path
        d="M100 2A30 30 0 0 0 70 32C70 52 100 88 100 88S130 52 130 32A30 30 0 0 0 100 2ZM100 21A11 11 0 1 1 100 43A11 11 0 1 1 100 21Z"
        fill={colors.accent}
        fillRule="evenodd"
      />
    </Svg>
  );
}
