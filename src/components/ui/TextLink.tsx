import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { spacing } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  icon,
  accessibilityLabel,
}: TextLinkProps): ReactElement {
  const { colors, touchSize } = useDesignTokens();

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.link, { minHeight: touchSize, minWidth: touchSize }]}
    >
      {icon && <Icon name={icon} color={colors.primary} size={18} />}
      <Typography variant="bodyStrong" color={colors.primary} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
