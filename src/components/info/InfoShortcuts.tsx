import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describePlanAge } from '@/domain/planStatus';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectPlan } from '@/redux/selectors/infoSelectors';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { spacing } from '@/theme';

import { ShortcutCard } from './ShortcutCard';

/** Below this width, at normal text size, "Household plan" wraps in a half-width card. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

export function InfoShortcuts(): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const plan = useStoreSelector(selectPlan);
  const today = useStoreSelector(selectToday);

  return (
    <View style={[styles.cards, !isStacked && styles.row]}>
      <ShortcutCard
        icon="plan"
        tint="blue"
        title="Household plan"
        status={describePlanAge(plan, today, formatter)}
        isFullWidth={isStacked}
        onPress={() => navigation.navigate('HouseholdPlan')}
      />
      <ShortcutCard
        icon="lock"
        tint="violet"
        title="Vault"
        status="Locked"
        isFullWidth={isStacked}
        onPress={() => navigation.navigate('Vault')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
