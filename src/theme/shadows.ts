import type { ViewStyle } from 'react-native';

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(27, 79, 138, 0.07)' },
  floating: { boxShadow: '0 4px 16px rgba(13, 40, 74, 0.16)' },
} satisfies Record<string, ViewStyle>;
