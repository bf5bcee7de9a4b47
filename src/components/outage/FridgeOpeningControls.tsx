import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_FRIDGE_OPENING } from '@/domain/outageTimers';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { logFridgeOpening, undoFridgeOpening } from '@/redux/thunks/outageThunks';
import { spacing } from '@/theme';

import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { TextLink } from '../ui/TextLink';

export function FridgeOpeningControls({ openingCount }: { openingCount: number }): ReactElement {
  const { haptics } = useServices();
  const { formatNumber } = useFormatter();
  const runThunk = useThunkRunner();

  async function logOpening(): Promise<void> {
    if (await runThunk(logFridgeOpening())) haptics.playSelection();
  }

  return (
    <View>
      <Button variant="outline" label="I opened the fridge" onPress={logOpening} />
      {openingCount > 0 && (
        <View style={styles.summary}>
          <ListRow
            title={
              openingCount === 1 ? 'Opened once' : `Opened ${formatNumber(openingCount)} times`
            }
            subtitle={`Our estimate: ${MINUTES_PER_FRIDGE_OPENING} min each`}
            isActionWide
            action={
              <TextLink
                label="Undo"
                accessibilityLabel="Undo the last fridge opening"
                onPress={() => runThunk(undoFridgeOpening())}
              />
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's bottom padding, which would add to the card's.
  summary: { marginBottom: -spacing.md },
});
