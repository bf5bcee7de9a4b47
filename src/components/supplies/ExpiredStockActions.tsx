import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listExpiredIds } from '@/domain/supplies/lineSearch';
import { useStoreSelector } from '@/hooks/useStore';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { clearExpiredBatches, replaceBatches } from '@/redux/thunks/supplyThunks';
import { spacing } from '@/theme';
import type { SupplyItem } from '@/types/supplies';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ReplacementDateSheet } from './ReplacementDateSheet';

interface ExpiredStockActionsProps {
  name: string;
  batches: readonly SupplyItem[];
  storageLocation: string | null;
}

/** Clears or replaces the expired batches among `batches`. */
export function ExpiredStockActions({
  name,
  batches,
  storageLocation,
}: ExpiredStockActionsProps): ReactElement | null {
  const today = useStoreSelector(selectToday);
  const runUndoableChange = useUndoableChange();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const ids = listExpiredIds(batches, storageLocation, today);
  if (ids.length === 0) return null;

  return (
    <View style={styles.actions}>
      <ChipRow>
        <Chip
          icon="refresh"
          label="Replace"
          accessibilityLabel={`Replace expired ${name}`}
          emphasis="outline"
          onPress={() => setIsChoosingDate(true)}
        />
        <Chip
          icon="delete"
          label="Clear"
          accessibilityLabel={`Clear expired ${name}`}
          emphasis="outline"
          onPress={() => runUndoableChange(clearExpiredBatches(ids), 'Cleared')}
        />
      </ChipRow>
      {isChoosingDate && (
        <ReplacementDateSheet
          name={name}
          onSelect={(expiresOn) => runUndoableChange(replaceBatches(ids, expiresOn), 'Replaced')}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
});
