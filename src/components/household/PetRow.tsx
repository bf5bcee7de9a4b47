import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/theme';
import type { HouseholdMembers, PetType } from '@/types/household';
import type { HouseholdFormValues } from '@/validations/household';

import { FormTextField } from '../form/FormTextField';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { Typography } from '../ui/Typography';

export const PET_LABELS: Record<PetType, string> = { dog: 'Dog', cat: 'Cat', other: 'Other pet' };

interface PetRowProps {
  control: Control<HouseholdFormValues, unknown, HouseholdMembers>;
  index: number;
  type: PetType;
  weightUnit: string;
  onRemove: () => void;
}

export function PetRow({ control, index, type, weightUnit, onRemove }: PetRowProps): ReactElement {
  const { colors } = useDesignTokens();
  const isNarrow = useIsNarrowLayout();
  const label = PET_LABELS[type];

  return (
    <View style={[styles.row, isNarrow && styles.wrapping]}>
      {!isNarrow && <IconCircle icon="pet" tint="amber" />}
      <Typography variant="bodyStrong" style={isNarrow ? styles.fullWidth : styles.label}>
        {label}
      </Typography>
      <FormTextField
        control={control}
        name={`pets.${index}.weight`}
        label={`${label} weight, optional`}
        isLabelHidden
        placeholder={isNarrow ? 'Weight' : 'Weight (optional)'}
        keyboardType="decimal-pad"
        suffix={weightUnit}
        style={styles.weight}
      />
      <IconButton
        icon="close"
        label={`Remove ${label.toLowerCase()}`}
        color={colors.textSecondary}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    marginRight: -spacing.md,
  },
  wrapping: { flexWrap: 'wrap' },
  label: { width: 56, marginLeft: spacing.md },
  fullWidth: { width: '100%' },
  weight: { flex: 1 },
});
