import { Circle, G, Path, Rect } from 'react-native-svg';

import { objectColors as colors } from '../../theme/illustrationColors';

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** What stands in front of the motorhome, on a 70 × 70 grid whose bottom edge is the ground. */
export const VIGNETTE_MOTIFS = {
  luggage: (
    <>
      <Path d="M14 24V8h14v16" stroke={colors.darkGray} strokeWidth={3} {...LINE} />
      <Rect x={2} y={22} width={38} height={46} rx={7} fill={colors.amber} />
      <Path
        d="M13 31v28M21 31v28M29 31v28"
        stroke={colors.darkAmber}
        strokeWidth={2}
        opacity={0.5}
        {...LINE}
      />
      <Path d="M43 47q8-14 16 0" stroke={colors.darkGray} strokeWidth={3} {...LINE} />
      <Rect x={32} y={45} width={38} height={25} rx={10} fill={colors.blue} />
      <Path d="M43 45v25M59 45v25" stroke={colors.lightBlue} strokeWidth={2.5} />
    </>
  ),
  documents: (
    <>
      <Rect
        x={6}
        y={8}
        width={48}
        height={62}
        rx={6}
        fill={colors.white}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <Path d="M15 21h20" stroke={colors.blue} strokeWidth={5} {...LINE} />
      <Path d="M15 33h30M15 42h30M15 51h18" stroke={colors.lightGray} strokeWidth={3.5} {...LINE} />
      <Circle cx={54} cy={56} r={14} fill={colors.amber} />
      <Path d="M54 48v8l6 4" stroke={colors.white} strokeWidth={3} {...LINE} />
    </>
  ),
  toolbox: (
    <>
      <Path d="M50 40l6-18M52 8a8 8 0 1 0 12 4" stroke={colors.gray} strokeWidth={5.5} {...LINE} />
      <Path d="M20 38v-9h20v9" stroke={colors.darkGray} strokeWidth={3.5} {...LINE} />
      <Rect x={2} y={37} width={60} height={33} rx={6} fill={colors.red} />
      <Path d="M2 50h60" stroke={colors.shadow} strokeWidth={2} opacity={0.3} />
      <Rect x={26} y={45} width={12} height={11} rx={2.5} fill={colors.yellow} />
    </>
  ),
  magnifier: (
    <>
      <Path d="M46 48l17 18" stroke={colors.darkGray} strokeWidth={8} {...LINE} />
      <Circle
        cx={29}
        cy={30}
        r={22}
        fill={colors.lightBlue}
        stroke={colors.amber}
        strokeWidth={6}
      />
      <Path d="M16 28q2-10 12-11" stroke={colors.white} strokeWidth={3.5} {...LINE} />
    </>
  ),
  checkmark: (
    <>
      <Path d="M36 40v29" stroke={colors.gray} strokeWidth={4} {...LINE} />
      <Circle cx={36} cy={20} r={21} fill={colors.green} stroke={colors.white} strokeWidth={3.5} />
      <Path d="M26 20l7 8 13-15" stroke={colors.white} strokeWidth={4.5} {...LINE} />
    </>
  ),
  warning: (
    <G strokeLinejoin="round">
      <Path d="M35 16l29 50H6z" fill={colors.white} stroke={colors.red} strokeWidth={7} />
      <Path d="M35 37v10M35 55v.1" stroke={colors.black} strokeWidth={4.5} {...LINE} />
    </G>
  ),
  scale: (
    <>
      <Rect x={6} y={16} width={56} height={54} rx={12} fill={colors.blue} />
      <Path d="M17 31q17-14 34 0l-7 14q-10-7-20 0z" fill={colors.white} />
      <Path d="M34 41l5-11" stroke={colors.red} strokeWidth={3} {...LINE} />
    </>
  ),
};
