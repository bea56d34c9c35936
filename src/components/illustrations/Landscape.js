import { memo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getSceneryColors } from '../../theme/illustrationColors';
import { useIsDark } from '../../theme/useColors';
import Motorhome from './Motorhome';
import Tree from './Tree';

// Each scene is wider than a phone. `preserveAspectRatio` says which part a narrow view shows.
const SCENES = {
  cover: {
    viewBox: '-505 100 1400 220',
    preserveAspectRatio: 'xMidYMax slice',
    sun: { cx: 339, cy: 155, r: 25 },
    mountains:
      'M-505 240l145-70 130 75 110-50L0 265l62-41 67 32 121-123 62 69 39-28 69 78 130-82 140 80 90-50 115 50v70H-505z',
    hills: 'M-505 260q130-24 255 8T0 278q78-35 195-6t195-25q110-30 250 14t255 0v60H-505z',
    groundY: 300,
    trees: [
      [-210, 1.4],
      [-172, 0.9],
      [35, 1.26],
      [66, 0.87],
      [368, 1.5],
      [540, 1],
      [574, 1.35],
    ],
    motorhome: { x: 92, y: 184, scale: 1.18 },
  },
  banner: {
    viewBox: '-300 0 658 132',
    preserveAspectRatio: 'xMaxYMax slice',
    sun: { cx: 311, cy: 26, r: 15 },
    mountains: 'M-300 90l80-22 70 24 70-20L0 91l57-24 61 19L229 13l57 41 36-17 36 26v69h-658z',
    hills: 'M-300 96q80-18 160-2T0 99q72-21 179-4t179-15v52h-658z',
    groundY: 112,
    trees: [
      [-200, 0.7],
      [-110, 0.55],
      [21, 0.75],
      [39, 0.52],
      [345, 0.9],
    ],
    motorhome: { x: 186, y: 43, scale: 0.7 },
  },
};

/** `scene` is 'cover' or 'banner'. The sky is transparent, so the parent can make it taller. */
function Landscape({ scene, height }) {
  const colors = getSceneryColors(useIsDark());
  const { viewBox, preserveAspectRatio, sun, mountains, hills, groundY, trees, motorhome } =
    SCENES[scene];
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={viewBox}
      preserveAspectRatio={preserveAspectRatio}
    >
      <Circle {...sun} fill={colors.sun} />
      <Path d={mountains} fill={colors.mountain} />
      <Path d={hills} fill={colors.hill} />
      {trees.map(([x, scale]) => (
        <Tree key={x} x={x} y={groundY} scale={scale} color={colors.tree} />
      ))}
      <Rect x={-505} y={groundY} width={1400} height={21} fill={colors.ground} />
      <Motorhome {...motorhome} />
    </Svg>
  );
}

export default memo(Landscape);
