import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When given, the chip is one option of a radio group. */
  isSelected?: boolean;
  /** Styles the chip as a small button instead of an option. */
  emphasis?: 'filled' | 'outline';
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  emphasis,
  accessibilityLabel,
  isDisabled,
}: ChipProps): ReactElement {
  const { colors, touchSize } = useDesignTokens();
  const isFilled = isSelected || emphasis === 'filled';
  const unfilledColor = emphasis ? colors.primary : colors.text;
  const contentColor = isFilled ? colors.onPrimary : unfilledColor;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View
        style={[
          styles.chip,
          {
            minHeight: touchSize - 2 * spacing.xs,
            minWidth: touchSize,
            backgroundColor: isFilled ? colors.primary : colors.surface,
            borderColor: isFilled ? colors.primary : colors.inputBorder,
          },
        ]}
      >
        {icon && <Icon name={icon} color={contentColor} size={18} />}
        <Typography variant="label" color={contentColor} style={styles.label}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { paddingVertical: spacing.xs, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
