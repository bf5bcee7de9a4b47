import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNextGoal } from '@/domain/milestones';
import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectNewMilestone } from '@/redux/selectors/shoppingSelectors';
import { updatePreferences } from '@/redux/thunks/preferenceThunks';
import { spacing } from '@/theme';
import type { GoalDays } from '@/types/preferences';

import { Notice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';

const MESSAGES: Record<GoalDays, string> = {
  3: 'Water and food for everyone. A good start.',
  7: 'A full week of water and food for everyone.',
  14: 'Two weeks of water and food for everyone. From here, just keep it fresh.',
};

/** Acknowledges a runway of 3, 7 or 14 days until it is dismissed. */
export function MilestoneNotice(): ReactElement | null {
  const navigation = useNavigation();
  const runThunk = useThunkRunner();
  const milestoneDays = useStoreSelector(selectNewMilestone);
  if (milestoneDays === null) return null;

  const acknowledgement = { acknowledgedMilestoneDays: milestoneDays };
  const nextGoalDays = findNextGoal(milestoneDays);

  async function adoptGoal(shoppingGoalDays: GoalDays): Promise<void> {
    const isSaved = await runThunk(updatePreferences({ ...acknowledgement, shoppingGoalDays }));
    if (isSaved) navigation.navigate('ShoppingList');
  }

  return (
    <Notice
      icon="checkCircle"
      tint="green"
      title={`You have reached ${milestoneDays} days`}
      message={MESSAGES[milestoneDays]}
    >
      <View style={styles.actions}>
        {nextGoalDays !== null && (
          <TextLink
            label={`Aim for ${nextGoalDays} days`}
            onPress={() => adoptGoal(nextGoalDays)}
          />
        )}
        <TextLink label="Dismiss" onPress={() => runThunk(updatePreferences(acknowledgement))} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
