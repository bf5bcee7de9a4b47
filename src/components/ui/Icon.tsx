import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { ICON_SYMBOLS, type IconName } from './iconSymbols';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the label belongs on the control that contains the icon. */
export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Off iOS the symbol is a text glyph, which would grow with the text size and be clipped.
  const symbolSize = Platform.OS === 'ios' ? size : size / fontScale;

  return (
    <View aria-hidden>
      <SymbolView
        name={ICON_SYMBOLS[name]}
        tintColor={color}
        size={symbolSize}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
