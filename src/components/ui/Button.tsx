import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outline' | 'ghost';
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDestructive = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, controlHeight } = useDesignTokens();
  const accentColor = isDestructive ? colors.danger : colors.primary;
  const contentColor = variant === 'filled' ? colors.onPrimary : accentColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight: controlHeight },
        variant === 'filled' && { backgroundColor: accentColor },
        variant === 'outline' && [styles.outline, { borderColor: accentColor }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
      {icon && !isBusy && <Icon name={icon} color={contentColor} size={20} />}
      <Typography variant="button" color={contentColor} isCentered style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  outline: { borderWidth: 2 },
  label: { flexShrink: 1 },
});
