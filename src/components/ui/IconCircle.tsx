import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, type TintName } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';

interface IconCircleProps {
  icon: IconName;
  tint?: TintName;
  size?: number;
}

export function IconCircle({ icon, tint = 'primary', size = 40 }: IconCircleProps): ReactElement {
  const { foreground, background } = useDesignTokens().colors.tints[tint];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} color={foreground} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
