import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Defaults to the primary color. */
  color?: string;
  /** Draws a circle behind the icon. */
  backgroundColor?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors, touchSize } = useDesignTokens();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{ width: touchSize, height: touchSize }}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} color={color ?? colors.primary} size={touchSize / 2} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    flex: 1,
    margin: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
