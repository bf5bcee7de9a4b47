import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePlanAge } from '@/domain/planStatus';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useStoreSelector } from '@/hooks/useStore';
import { selectPlan } from '@/redux/selectors/infoSelectors';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { spacing } from '@/theme';

import { ShortcutCard } from './ShortcutCard';

export function InfoShortcuts(): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const plan = useStoreSelector(selectPlan);
  const today = useStoreSelector(selectToday);

  return (
    <View style={[styles.cards, !isNarrow && styles.row]}>
      <ShortcutCard
        icon="plan"
        tint="blue"
        title="Household plan"
        status={describePlanAge(plan, today, formatter)}
        isFullWidth={isNarrow}
        onPress={() => navigation.navigate('HouseholdPlan')}
      />
      <ShortcutCard
        icon="lock"
        tint="violet"
        title="Vault"
        status="Locked"
        isFullWidth={isNarrow}
        onPress={() => navigation.navigate('Vault')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
