/** A foreground color with the background that it is readable on. */
interface Tint {
  foreground: string;
  background: string;
}

export type TintName = 'primary' | 'blue' | 'amber' | 'green' | 'violet' | 'teal' | 'neutral';

export interface ThemeColors {
  background: string;
  surface: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  panel: string;
  track: string;
  cardBorder: string;
  inputBorder: string;
  /** The outline of an unchecked control, at 3:1 or more on `surface`. */
  controlOutline: string;
  danger: string;
  scrim: string;
  hero: string;
  tints: Record<TintName, Tint>;
}

export const lightColors: ThemeColors = {
  background: '#F5F8FC',
  surface: '#FFFFFF',
  text: '#1A2B3C',
  textSecondary: '#5A6B7D',
  primary: '#1B4F8A',
  onPrimary: '#FFFFFF',
  panel: '#E8F4FC',
  track: '#E0EAF4',
  cardBorder: '#E8EEF4',
  inputBorder: '#D1DCE8',
  controlOutline: '#7C8DA0',
  danger: '#C0281F',
  scrim: 'rgba(13, 27, 42, 0.5)',
  hero: '#1B4F8A',
  tints: {
    primary: { foreground: '#1B4F8A', background: '#E8F4FC' },
    blue: { foreground: '#1565B0', background: '#E3F0FC' },
    amber: { foreground: '#8A5300', background: '#FFF3E0' },
    green: { foreground: '#2E7D32', background: '#E8F5E9' },
    violet: { foreground: '#5B4BB0', background: '#EEEBFA' },
    teal: { foreground: '#0B6E75', background: '#E0F4F4' },
    neutral: { foreground: '#44566A', background: '#E0EAF4' },
  },
};

export const darkColors: ThemeColors = {
  background: '#0D1B2A',
  surface: '#1B2838',
  text: '#E8EEF4',
  textSecondary: '#A8B8C8',
  primary: '#8FC1F5',
  onPrimary: '#0D1B2A',
  panel: '#1E3045',
  track: '#2A3F55',
  cardBorder: '#1E3045',
  inputBorder: '#2A3F55',
  controlOutline: '#71859A',
  danger: '#FF9C94',
  scrim: 'rgba(0, 0, 0, 0.65)',
  hero: '#0F3460',
  tints: {
    primary: { foreground: '#8FC1F5', background: '#1E3045' },
    blue: { foreground: '#8FC1F5', background: '#17324F' },
    amber: { foreground: '#F5C26B', background: '#3A2F1B' },
    green: { foreground: '#8FD19A', background: '#1B3526' },
    violet: { foreground: '#BDB3F5', background: '#2A2850' },
    teal: { foreground: '#7FD6D9', background: '#14373B' },
    neutral: { foreground: '#C3D0DD', background: '#2A3F55' },
  },
};

export const outageColors: ThemeColors = {
  ...darkColors,
  background: '#05090F',
  surface: '#121B27',
};

/** Colors that are the same in every theme, for content on the hero and on `night` surfaces. */
export const fixedColors = {
  white: '#FFFFFF',
  navy: '#1B4F8A',
  onHeroSecondary: '#D3E5F8',
  heroTrack: 'rgba(255, 255, 255, 0.2)',
  water: '#8FD0FF',
  amber: '#FFD38A',
  onAmber: '#1A2B3C',
  illustrationBlue: '#4A90D9',
  illustrationAmber: '#F2B254',
  night: '#102236',
  nightLight: '#5A0A00',
  onNightLight: '#F0907E',
} as const;
