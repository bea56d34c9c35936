import { Path } from 'react-native-svg';

/** An SVG fir whose trunk ends at (`x`, `y`). */
export default function Tree({ x, y, scale, color }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-46l11 20H6l10 16H2V0h-4v-10h-14l10-16h-5z"
      fill={color}
    />
  );
}
