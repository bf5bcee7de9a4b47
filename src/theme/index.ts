export { fixedColors, type TintName } from './colors';
export { shadows } from './shadows';
export { MIN_TOUCH_SIZE, radii, spacing } from './spacing';
export { darkTokens, lightTokens, outageTokens, type DesignTokens } from './tokens';
export { fontFamilies, MAX_FONT_SCALES, type TextVariant } from './typography';
