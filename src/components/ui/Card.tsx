import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, shadows, spacing } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const { colors, colorScheme } = useDesignTokens();
  const cardStyle = [
    styles.card,
    colorScheme === 'light' && shadows.card,
    { backgroundColor: colors.surface, borderColor: colors.cardBorder },
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
