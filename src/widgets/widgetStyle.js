import { darkColors, lightColors, radii, spacing } from '../theme/tokens';

// Plain data, because the iOS layout receives it through its props. The font sizes let three
// deadlines fit the smallest widget, which is 148 pt high.
export const widgetStyle = {
  palettes: { light: lightColors, dark: darkColors },
  spacing,
  tile: { size: 52, radius: radii.card },
  textVariants: {
    count: { weight: 'extraBold', size: 36 },
    longCount: { weight: 'extraBold', size: 26 },
    message: { weight: 'bold', size: 15 },
    title: { weight: 'bold', size: 14 },
    caption: { weight: 'medium', size: 13 },
    captionStrong: { weight: 'bold', size: 13 },
    status: { weight: 'bold', size: 12 },
  },
};
