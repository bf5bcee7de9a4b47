import { darkColors, lightColors, outageColors, type ThemeColors } from './colors';
import { MIN_TOUCH_SIZE } from './spacing';
import { outageTextStyles, standardTextStyles, type TextStyles } from './typography';

export interface DesignTokens {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
  textStyles: TextStyles;
  /** The minimum height of a button or a text field. */
  controlHeight: number;
  /** The minimum width and height of any other touch target. */
  touchSize: number;
}

export const lightTokens: DesignTokens = {
  colorScheme: 'light',
  colors: lightColors,
  textStyles: standardTextStyles,
  controlHeight: 52,
  touchSize: MIN_TOUCH_SIZE,
};

export const darkTokens: DesignTokens = { ...lightTokens, colorScheme: 'dark', colors: darkColors };

export const outageTokens: DesignTokens = {
  colorScheme: 'dark',
  colors: outageColors,
  textStyles: outageTextStyles,
  controlHeight: 56,
  touchSize: 56,
};
