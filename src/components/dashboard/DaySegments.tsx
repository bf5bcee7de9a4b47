import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { TARGET_DAYS } from '@/domain/needs';
import { useEasedValue } from '@/hooks/useEasedValue';
import { fixedColors } from '@/theme';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const HEIGHT = 10;
const SEGMENT_WIDTH = 18;
const GAP = 3;
const WIDTH = TARGET_DAYS * (SEGMENT_WIDTH + GAP) - GAP;
const SEGMENT_OFFSETS = Array.from(
  { length: TARGET_DAYS },
  (_, index) => index * (SEGMENT_WIDTH + GAP),
);

interface DaySegmentsProps {
  /** Unique on the screen; it names the SVG clip path. */
  id: string;
  days: number;
  color: string;
}

/** One segment for each of the 14 target days, filled up to `days`. */
export function DaySegments({ id, days, color }: DaySegmentsProps): ReactElement {
  const shownDays = Math.min(days, TARGET_DAYS);
  const fillWidth = useEasedValue(shownDays * SEGMENT_WIDTH + Math.floor(shownDays) * GAP);
  const fillProps = useAnimatedProps(() => ({ width: Math.max(fillWidth.get(), 0) }));

  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Defs>
        <ClipPath id={id}>
          {SEGMENT_OFFSETS.map((x) => (
            <Rect key={x} x={x} width={SEGMENT_WIDTH} height={HEIGHT} rx={3} />
          ))}
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>
        <Rect width={WIDTH} height={HEIGHT} fill={fixedColors.heroTrack} />
        <AnimatedRect height={HEIGHT} fill={color} animatedProps={fillProps} />
      </G>
    </Svg>
  );
}
