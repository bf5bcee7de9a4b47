import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing, type TintName } from '@/theme';

import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tint: TintName;
}

export function Badge({ label, tint }: BadgeProps): ReactElement {
  const { foreground, background } = useDesignTokens().colors.tints[tint];

  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Typography variant="badge" color={foreground}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});
