import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { fixedColors } from '@/theme';

import { DRAWINGS } from './drawings';

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useDesignTokens();
  const Drawing = DRAWINGS[name];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={180} height={112} viewBox="0 0 180 112">
        <Ellipse cx={90} cy={56} rx={86} ry={54} fill={colors.panel} />
        <Drawing
          ink={colors.primary}
          paper={colors.surface}
          blue={fixedColors.illustrationBlue}
          amber={fixedColors.illustrationAmber}
          white={fixedColors.white}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
});
