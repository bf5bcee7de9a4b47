import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useServices } from '@/hooks/useServices';
import { radii, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface CountStepperProps {
  /** The plural noun that is counted, such as "adults". */
  noun: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function CountStepper({ noun, value, min, max, onChange }: CountStepperProps): ReactElement {
  const { colors, touchSize } = useDesignTokens();
  const { haptics } = useServices();

  function renderButton(icon: 'add' | 'remove', label: string, nextValue: number): ReactElement {
    return (
      <Touchable
        aria-label={label}
        disabled={nextValue < min || nextValue > max}
        onPress={() => {
          haptics.playSelection();
          onChange(nextValue);
        }}
        style={[
          styles.button,
          { width: touchSize, height: touchSize, borderColor: colors.primary },
        ]}
      >
        <Icon name={icon} color={colors.primary} />
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton('remove', `Fewer ${noun}`, value - 1)}
      <Typography variant="heading" isCentered aria-live="polite" style={styles.value}>
        {value}
      </Typography>
      {renderButton('add', `More ${noun}`, value + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: spacing.md,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.control,
  },
  value: { minWidth: 36 },
});
