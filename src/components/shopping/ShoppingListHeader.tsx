import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ForecastCard } from './ForecastCard';
import { GoalPicker } from './GoalPicker';
import { GoalStatus } from './GoalStatus';

export function ShoppingListHeader({ hasPurchases }: { hasPurchases: boolean }): ReactElement {
  return (
    <View style={[styles.header, hasPurchases && styles.aboveRows]}>
      <ForecastCard />
      <GoalPicker />
      {!hasPurchases && <GoalStatus />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  aboveRows: { marginBottom: spacing.sm },
});
