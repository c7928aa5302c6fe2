import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { brandMark } from '../theme/brandMark';
import { useColors } from '../theme/theme';

/** The Wakeline mark on a translucent tile, for use on the hero gradient. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${brandMark.size} ${brandMark.size}`}>
      <Rect
        width={brandMark.size}
        height={brandMark.size}
        rx={22}
        fill={colors.onHero}
        opacity={0.12}
      />
      <G transform="translate(10 10) scale(0.8)">
        <Path
          d={brandMark.wakePath}
          fill="none"
          stroke={colors.fishingBand}
          strokeWidth={brandMark.wakeWidth}
          strokeLinecap="round"
        />
        <Path d={brandMark.boatPath} fill={colors.onHero} />
      </G>
    </Svg>
  );
}
