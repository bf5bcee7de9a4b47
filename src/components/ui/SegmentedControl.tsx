import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { radii, spacing } from '@/theme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, touchSize } = useDesignTokens();
  const isNarrow = useIsNarrowLayout();

  return (
    <View
      role="tablist"
      style={[styles.track, !isNarrow && styles.row, { backgroundColor: colors.track }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, { minHeight: touchSize }]}
          >
            <View style={[styles.face, isSelected && { backgroundColor: colors.surface }]}>
              <Typography
                variant="label"
                isCentered
                color={isSelected ? colors.primary : colors.text}
              >
                {segment.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.control },
  row: { flexDirection: 'row' },
  segment: { flexGrow: 1, padding: spacing.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.control - 2,
  },
});
