import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { spacing } from '@/theme';
import type { HouseholdMembers, PetType } from '@/types/household';
import type { HouseholdFormValues } from '@/validations/household';

import { FormTextField } from '../form/FormTextField';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { Typography } from '../ui/Typography';

export const PET_LABELS: Record<PetType, string> = { dog: 'Dog', cat: 'Cat', other: 'Other pet' };

/** The window width, at normal text size, that fits the weight field beside the name. */
const MIN_INLINE_WIDTH = 384;

interface PetRowProps {
  control: Control<HouseholdFormValues, unknown, HouseholdMembers>;
  index: number;
  type: PetType;
  weightUnit: string;
  onRemove: () => void;
}

export function PetRow({ control, index, type, weightUnit, onRemove }: PetRowProps): ReactElement {
  const { colors } = useDesignTokens();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const label = PET_LABELS[type];

  const weightField = (
    <FormTextField
      control={control}
      name={`pets.${index}.weight`}
      label={`${label} weight, optional`}
      isLabelHidden
      placeholder={fontScale > 1.3 ? 'Weight' : 'Weight (optional)'}
      keyboardType="decimal-pad"
      suffix={weightUnit}
      style={isInline ? styles.fill : styles.stackedField}
    />
  );

  return (
    <View style={styles.pet}>
      <View style={styles.row}>
        <IconCircle icon="pet" tint="amber" />
        <Typography
          variant="bodyStrong"
          style={[styles.label, isInline ? styles.inlineLabel : styles.fill]}
        >
          {label}
        </Typography>
        {isInline && weightField}
        <IconButton
          icon="close"
          label={`Remove ${label.toLowerCase()}`}
          color={colors.textSecondary}
          onPress={onRemove}
        />
      </View>
      {!isInline && weightField}
    </View>
  );
}

const styles = StyleSheet.create({
  pet: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  label: { marginLeft: spacing.md },
  inlineLabel: { width: 56 },
  fill: { flex: 1 },
  stackedField: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
