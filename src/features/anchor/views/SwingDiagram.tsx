import { degreesToRadians } from '@turf/helpers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';

import { getBearingDeg, getDistanceM, type Position } from '../../../lib/geo';
import { useColors } from '../../../theme/theme';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';
import { BoatSymbol } from '../../map/markers';
import { type AnchorWatch, getDriftM } from '../anchorWatch';

const HALF_SIZE = 150;
const DRAWING_RADIUS = 124;

/** The circle, trail and boat, north up. It needs no map, so it also draws over any screen. */
export function SwingDiagram({ watch }: { watch: AnchorWatch }): ReactElement {
  const colors = useColors();
  const scale = DRAWING_RADIUS / Math.max(watch.radiusM, getDriftM(watch));

  function projectPosition(position: Position): [x: number, y: number] {
    const distance = getDistanceM(watch.anchor, position) * scale;
    const angle = degreesToRadians(getBearingDeg(watch.anchor, position));
    return [distance * Math.sin(angle), -distance * Math.cos(angle)];
  }

  const [boatX, boatY] = projectPosition(watch.boat);
  return (
    <Column fill align="center" justify="center">
      <Column style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-HALF_SIZE} ${-HALF_SIZE} ${2 * HALF_SIZE} ${2 * HALF_SIZE}`}
        >
          <Circle
            r={watch.radiusM * scale}
            fill={colors.error}
            fillOpacity={0.12}
            stroke={colors.error}
            strokeWidth={2.5}
          />
          <Polyline
            points={[...watch.trail, watch.boat].flatMap(projectPosition).join(' ')}
            fill="none"
            stroke={colors.track}
            strokeWidth={1.5}
          />
          <Line x2={boatX} y2={boatY} stroke={colors.onSurface} strokeDasharray="3 4" />
          <G transform={`translate(${boatX.toFixed(1)} ${boatY.toFixed(1)})`}>
            <BoatSymbol courseDeg={null} />
          </G>
          <Circle r={17} fill={colors.errorContainer} />
        </Svg>
      </Column>
      <Icon name="anchor" color="error" />
    </Column>
  );
}
