import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useEasedValue } from '@/hooks/useEasedValue';
import { radii } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1; a larger value fills the bar. */
  share: number;
  color?: string;
  height?: number;
}

/** Hidden from screen readers: the caller states the value in text. */
export function ProgressBar({ share, color, height = 8 }: ProgressBarProps): ReactElement {
  const { colors } = useDesignTokens();
  const easedShare = useEasedValue(Math.min(share, 1));
  const widthStyle = useAnimatedStyle(() => ({ width: `${easedShare.get() * 100}%` }));

  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors.track }]}>
      <Animated.View
        style={[styles.fill, { backgroundColor: color ?? colors.primary }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
