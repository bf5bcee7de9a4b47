import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/theme';

const WINDOW_PANES = [
  { x: 37, y: 45 },
  { x: 50, y: 45 },
  { x: 37, y: 58 },
  { x: 50, y: 58 },
];

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={fixedColors.white} />
        <Path
          d="M48 20l26 22v32H22V42z"
          fill={fixedColors.navy}
          stroke={fixedColors.navy}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        {WINDOW_PANES.map(({ x, y }) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={9}
            height={9}
            rx={2}
            fill={fixedColors.amber}
          />
        ))}
      </Svg>
    </View>
  );
}
