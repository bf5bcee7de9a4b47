import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, type TintName } from '@/theme';

import { Typography } from '../ui/Typography';

interface InitialCircleProps {
  name: string;
  tint: TintName;
}

export function InitialCircle({ name, tint }: InitialCircleProps): ReactElement {
  const { foreground, background } = useDesignTokens().colors.tints[tint];

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: background }]}>
      <Typography variant="subheading" color={foreground} maxFontSizeMultiplier={1.3}>
        {Array.from(name)[0]?.toUpperCase()}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
