import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectGoalDays } from '@/redux/selectors/shoppingSelectors';
import { selectRunway } from '@/redux/selectors/supplySelectors';
import { updatePreferences } from '@/redux/thunks/preferenceThunks';
import { spacing } from '@/theme';
import { GOAL_DAYS, type GoalDays } from '@/types/preferences';

import { ChoiceChips, type Choice } from '../form/ChoiceChips';
import { Typography } from '../ui/Typography';

function createGoalChoice(goalDays: GoalDays, overallDays: number): Choice<GoalDays> {
  const choice = { value: goalDays, label: `${goalDays} days` };
  if (overallDays < goalDays) return choice;
  return { ...choice, icon: 'check', accessibilityLabel: `${choice.label}, reached` };
}

export function GoalPicker(): ReactElement {
  const runThunk = useThunkRunner();
  const goalDays = useStoreSelector(selectGoalDays);
  const { overallDays } = useStoreSelector(selectRunway);

  return (
    <View style={styles.row}>
      <Typography aria-hidden variant="label" isSecondary>
        Aim for
      </Typography>
      <View style={styles.chips}>
        <ChoiceChips
          label="Aim for"
          isLabelHidden
          choices={GOAL_DAYS.map((days) => createGoalChoice(days, overallDays))}
          value={goalDays}
          onChange={(shoppingGoalDays) => runThunk(updatePreferences({ shoppingGoalDays }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chips: { maxWidth: '100%' },
});
