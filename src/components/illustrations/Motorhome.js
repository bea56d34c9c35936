import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { objectColors as colors } from '../../theme/illustrationColors';

/** An SVG group of 200 × 112 units at `scale` 1. */
export default function Motorhome({ x, y, scale }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cx={100} cy={106} rx={94} ry={4.5} fill={colors.shadow} opacity={0.22} />
      <Rect x={38} y={3} width={30} height={8} rx={3} fill={colors.lightGray} />
      <Path d="M140 38h18q5 0 8 5l13 21 11 4q6 2 6 9v12q0 5-5 5h-51z" fill={colors.cab} />
      <Path
        d="M16 9h136q20 0 23 18 2 13-10 13h-23v54H12q-7 0-7-7V20Q5 9 16 9z"
        fill={colors.white}
      />
      <Path d="M5 66h137v9H5zM142 70h52q2 2 2 5h-54z" fill={colors.green} />
      <Path d="M5 78h137v3H5z" fill={colors.amber} />
      <Rect x={17} y={26} width={50} height={26} rx={6} fill={colors.glass} />
      <Path d="M40 26h9L35 52h-9z" fill={colors.white} opacity={0.16} />
      <Rect x={135} y={19} width={26} height={11} rx={5.5} fill={colors.glass} />
      <Rect
        x={84}
        y={24}
        width={28}
        height={66}
        rx={5}
        fill={colors.offWhite}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <Rect x={90} y={31} width={16} height={21} rx={4} fill={colors.glass} />
      <Rect x={88} y={60} width={7} height={2.5} rx={1.2} fill={colors.gray} />
      <Path d="M148 45h10q2 0 3 2l10 17h-23z" fill={colors.glass} />
      <Rect x={188} y={77} width={8} height={5} rx={2} fill={colors.yellow} />
      <Rect x={3} y={56} width={4} height={9} rx={1.5} fill={colors.red} />
      <Rect x={2} y={88} width={196} height={7} rx={3.5} fill={colors.darkGray} />
      {[46, 162].map((cx) => (
        <Circle
          key={cx}
          cx={cx}
          cy={93}
          r={10.25}
          fill={colors.lightGray}
          stroke={colors.black}
          strokeWidth={7.5}
        />
      ))}
    </G>
  );
}
