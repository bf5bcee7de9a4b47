import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useDesignTokens } from '@/hooks/useDesignTokens';

/** Dims the screen behind an overlay. Screen readers use the overlay's own Close or Cancel. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useDesignTokens();

  return (
    <Animated.View
      entering={FadeIn.duration(180)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
