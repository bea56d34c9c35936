export const lightColors = {
  background: '#F6F8F7',
  surface: '#FFFFFF',
  border: '#E2E8E4',
  inputBorder: '#B9C5BE',
  text: '#17221D',
  textMuted: '#56655D',
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  success: '#166534',
  successFill: '#DFF5E6',
  warning: '#854D0E',
  warningFill: '#FDF0D2',
  danger: '#B42318',
  dangerFill: '#FDE7E5',
  info: '#1D56B0',
  infoFill: '#E2EDFB',
  neutral: '#44544C',
  neutralFill: '#ECF0ED',
  inverseSurface: '#17221D',
  onInverseSurface: '#EDF3EF',
  inversePrimary: '#4ADE80',
  chartGreen: '#16A34A',
  chartGreenMuted: '#B5E2C4',
  chartRed: '#E5484D',
  chartBlue: '#2F6FD6',
  chartAmber: '#F59E0B',
  pressed: 'rgba(23, 34, 29, 0.1)',
  backdrop: 'rgba(13, 21, 18, 0.5)',
  shadow: 'rgba(11, 46, 26, 0.28)',
};

export const darkColors = {
  background: '#0D1512',
  surface: '#17221D',
  border: '#283730',
  inputBorder: '#46594F',
  text: '#EDF3EF',
  textMuted: '#A2B2A9',
  primary: '#4ADE80',
  onPrimary: '#052E16',
  success: '#86EFAC',
  successFill: '#143823',
  warning: '#FCD34D',
  warningFill: '#3B2C0C',
  danger: '#FCA5A5',
  dangerFill: '#431B18',
  info: '#A5C8FF',
  infoFill: '#16294A',
  neutral: '#C7D3CC',
  neutralFill: '#25332C',
  inverseSurface: '#EDF3EF',
  onInverseSurface: '#17221D',
  inversePrimary: '#166534',
  chartGreen: '#4ADE80',
  chartGreenMuted: '#25603D',
  chartRed: '#F87171',
  chartBlue: '#7CAEFF',
  chartAmber: '#FBBF24',
  pressed: 'rgba(237, 243, 239, 0.12)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const photoViewerColors = {
  background: '#000000',
  control: 'rgba(0, 0, 0, 0.6)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, control: 56, maxContentWidth: 640 };

export const fontFamilies = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const typography = {
  hero: { fontFamily: fontFamilies.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 28,
    lineHeight: 35,
    letterSpacing: -0.5,
  },
  headline: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 29, letterSpacing: -0.2 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 23 },
  large: { fontFamily: fontFamilies.medium, fontSize: 18, lineHeight: 25 },
  largeStrong: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  // These two shrink to fit, which iOS gets wrong for text with a fixed line height.
  counter: { fontFamily: fontFamilies.bold, fontSize: 13 },
  tab: { fontFamily: fontFamilies.bold, fontSize: 11.5, letterSpacing: -0.1 },
};
