import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInstantText } from '@/hooks/useInstantText';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { moveOutageStartEarlier, setOutageStart } from '@/redux/thunks/outageThunks';
import { spacing } from '@/theme';

import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Typography } from '../ui/Typography';
import { OutageStartPickers } from './OutageStartPickers';

const QUICK_CHOICES = [
  { label: '30 min', accessibilityLabel: '30 minutes earlier', minuteCount: 30 },
  { label: '1 h', accessibilityLabel: '1 hour earlier', minuteCount: 60 },
  { label: '2 h', accessibilityLabel: '2 hours earlier', minuteCount: 120 },
];

interface OutageStartSheetProps {
  start: Date;
  onClose: () => void;
}

/** Saves each change at once. "Undo" returns to the start that the sheet opened with. */
export function OutageStartSheet({ start, onClose }: OutageStartSheetProps): ReactElement {
  const runThunk = useThunkRunner();
  const startText = useInstantText(start);
  const [initialStart] = useState(start);

  return (
    <Sheet
      title="The power went out at"
      isCompact
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Button
            variant="outline"
            label="Undo"
            isDisabled={start.getTime() === initialStart.getTime()}
            onPress={() => runThunk(setOutageStart(initialStart))}
            style={styles.footerButton}
          />
          <Button label="Done" onPress={onClose} style={styles.footerButton} />
        </View>
      }
    >
      <Typography variant="title" aria-live="polite">
        {startText}
      </Typography>
      <View>
        <Typography variant="label" isSecondary>
          Move it earlier by
        </Typography>
        <ChipRow>
          {QUICK_CHOICES.map(({ minuteCount, ...labels }) => (
            <Chip
              key={minuteCount}
              {...labels}
              icon="remove"
              emphasis="outline"
              onPress={() => runThunk(moveOutageStartEarlier(minuteCount))}
            />
          ))}
        </ChipRow>
      </View>
      <OutageStartPickers start={start} onChange={(value) => runThunk(setOutageStart(value))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  footerButton: { flex: 1 },
});
