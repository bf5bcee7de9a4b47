import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';

export function Divider(): ReactElement {
  const { colors, colorScheme } = useDesignTokens();
  const backgroundColor = colorScheme === 'light' ? colors.cardBorder : colors.track;

  return <View style={[styles.divider, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
