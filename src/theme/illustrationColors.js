export const objectColors = {
  white: '#FFFFFF',
  offWhite: '#F6F8F7',
  cab: '#EEF2EF',
  lightGray: '#D5DDD8',
  outline: '#C9D3CD',
  gray: '#7C8B83',
  darkGray: '#44544C',
  black: '#17221D',
  glass: '#1E3A34',
  shadow: '#0B2E1A',
  green: '#16A34A',
  amber: '#F59E0B',
  darkAmber: '#B45309',
  yellow: '#FBBF24',
  red: '#DC2626',
  blue: '#2F6FD6',
  lightBlue: '#CFE3FB',
};

const dayColors = {
  sky: '#DDF3E4',
  sun: '#FCD77F',
  mountain: '#B5E2C4',
  hill: '#7CCB98',
  tree: '#15703A',
  ground: '#2F9E58',
};

const nightColors = {
  sky: '#12291F',
  sun: '#F5EFD6',
  mountain: '#1B3A2B',
  hill: '#22503A',
  tree: '#0E2A1A',
  ground: '#1A4A2E',
};

export function getSceneryColors(isDark) {
  return isDark ? nightColors : dayColors;
}
