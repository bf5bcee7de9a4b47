import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'GoogleSans_400Regular',
  medium: 'GoogleSans_500Medium',
  bold: 'GoogleSans_700Bold',
} as const;

export type TextVariant =
  | 'display'
  | 'figure'
  | 'title'
  | 'heading'
  | 'subheading'
  | 'body'
  | 'bodyStrong'
  | 'caption'
  | 'label'
  | 'badge'
  | 'button'
  | 'tab';

export type TextStyles = Record<TextVariant, TextStyle & { fontSize: number }>;

const { regular, medium, bold } = fontFamilies;

export const standardTextStyles: TextStyles = {
  display: { fontFamily: bold, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  figure: { fontFamily: bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  button: {
    fontFamily: bold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: bold, fontSize: 11, lineHeight: 16 },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
};

export const outageTextStyles: TextStyles = {
  ...standardTextStyles,
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 19, lineHeight: 27 },
  bodyStrong: { fontFamily: medium, fontSize: 19, lineHeight: 26 },
  caption: { fontFamily: regular, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: medium, fontSize: 17, lineHeight: 23 },
  badge: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  button: { ...standardTextStyles.button, fontSize: 17, lineHeight: 22 },
};

/** Text that is already large, or has a fixed slot, grows less with the system text size. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  figure: 1.2,
  title: 1.3,
  heading: 1.6,
  subheading: 1.8,
  button: 1.6,
  tab: 1.15,
};
