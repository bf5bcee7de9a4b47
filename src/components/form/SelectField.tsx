import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface SelectFieldProps {
  label: string;
  value: string;
  /** Opens the list of options. */
  onPress: () => void;
}

export function SelectField({ label, value, onPress }: SelectFieldProps): ReactElement {
  const { colors, controlHeight } = useDesignTokens();

  return (
    <View style={styles.field}>
      <Typography aria-hidden variant="label" isSecondary>
        {label}
      </Typography>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, { minHeight: controlHeight, borderColor: colors.inputBorder }]}
      >
        <Typography numberOfLines={1} style={styles.value}>
          {value}
        </Typography>
        <Icon name="chevronDown" color={colors.textSecondary} size={20} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
