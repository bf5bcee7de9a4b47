import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useServices } from '@/hooks/useServices';
import { radii, spacing } from '@/theme';

import { IconButton } from '../ui/IconButton';

interface PillStepperProps {
  decreaseLabel: string;
  increaseLabel: string;
  canDecrease: boolean;
  onDecrease: () => void;
  onIncrease: () => void;
}

/** The compact − and + pair of a list row. */
export function PillStepper({
  decreaseLabel,
  increaseLabel,
  canDecrease,
  onDecrease,
  onIncrease,
}: PillStepperProps): ReactElement {
  const { colors } = useDesignTokens();
  const { haptics } = useServices();

  function runStep(step: () => void): void {
    haptics.playSelection();
    step();
  }

  return (
    <View style={styles.stepper}>
      <View style={[styles.pill, { backgroundColor: colors.tints.blue.background }]} />
      <IconButton
        icon="remove"
        label={decreaseLabel}
        isDisabled={!canDecrease}
        onPress={() => runStep(onDecrease)}
      />
      <IconButton icon="add" label={increaseLabel} onPress={() => runStep(onIncrease)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', marginRight: -spacing.xs },
  pill: { position: 'absolute', inset: spacing.xs, borderRadius: radii.pill },
});
