import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useEasedValue } from '@/hooks/useEasedValue';

import { Typography } from './Typography';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  share: number;
  /** The value as text, drawn in the center. */
  label: string;
  size?: number;
  color?: string;
}

export function ProgressRing({ share, label, size = 60, color }: ProgressRingProps): ReactElement {
  const { colors } = useDesignTokens();
  const strokeWidth = Math.round(size / 10);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  // A longer label is smaller, to stay clear of the ring.
  const fontSize = Math.round(size * (0.38 - 0.04 * Math.max(label.length, 2)));

  const easedShare = useEasedValue(share);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - easedShare.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {share > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color ?? colors.primary}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Typography
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
