import { useMemo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Formatter } from '@/domain/formatter';
import { calculateDailyNeeds } from '@/domain/needs';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';
import type { HouseholdMembers } from '@/types/household';
import { createHouseholdFormSchema, type HouseholdFormValues } from '@/validations/household';

import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

interface DailyNeedsPanelProps {
  control: Control<HouseholdFormValues, unknown, HouseholdMembers>;
  formatter: Formatter;
}

/** The daily need of the household in the form. Hidden while a weight cannot be read. */
export function DailyNeedsPanel({ control, formatter }: DailyNeedsPanelProps): ReactElement | null {
  const { colors } = useDesignTokens();
  const schema = useMemo(() => createHouseholdFormSchema(formatter), [formatter]);
  const { data: members } = schema.safeParse(useWatch({ control }));
  if (!members) return null;

  const { liters, kcal } = calculateDailyNeeds(members);
  return (
    <View style={[styles.panel, { backgroundColor: colors.panel }]}>
      <Typography variant="label" isSecondary>
        Each day your household needs
      </Typography>
      <View style={styles.figures}>
        <View style={styles.figure}>
          <Icon name="water" color={colors.tints.blue.foreground} />
          <Typography variant="heading">{formatter.formatVolume(liters)}</Typography>
        </View>
        <View style={styles.figure}>
          <Icon name="food" color={colors.tints.amber.foreground} />
          <Typography variant="heading">{formatter.formatNumber(kcal)} kcal</Typography>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
