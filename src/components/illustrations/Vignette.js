import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { getSceneryColors } from '../../theme/illustrationColors';
import { useIsDark } from '../../theme/useColors';
import Motorhome from './Motorhome';
import Tree from './Tree';
import { VIGNETTE_MOTIFS } from './vignetteMotifs';

const WIDTH = 260;
const HEIGHT = 164;

/** The motorhome with the motif `name`, a key of `VIGNETTE_MOTIFS`. It shrinks on a short screen. */
function Vignette({ name }) {
  const colors = getSceneryColors(useIsDark());
  const height = Math.min(HEIGHT, useWindowDimensions().height * 0.2);
  return (
    <Svg
      aria-hidden
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Path d="M14 142C4 60 62 4 130 4s126 56 116 138z" fill={colors.sky} />
      <Circle cx={178} cy={44} r={13} fill={colors.sun} />
      <Path d="M14 142l38-48 24 16 62-76 44 54 18-14 46 68z" fill={colors.mountain} />
      <Tree x={28} y={142} scale={1.05} color={colors.tree} />
      <Rect x={4} y={140} width={252} height={12} rx={6} fill={colors.ground} />
      <Motorhome x={44} y={68} scale={0.72} />
      <G transform="translate(178 77)">{VIGNETTE_MOTIFS[name]}</G>
    </Svg>
  );
}

export default memo(Vignette);
