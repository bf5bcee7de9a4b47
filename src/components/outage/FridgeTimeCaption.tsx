import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeCountdown, EXPIRED_TIMER_TEXT, formatCountdown } from '@/domain/outageText';
import { useFormatter } from '@/hooks/useFormatter';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { fixedColors } from '@/theme';
import type { Outage } from '@/types/outage';

import { Typography } from '../ui/Typography';

export function FridgeTimeCaption({ outage }: { outage: Outage }): ReactElement {
  const formatter = useFormatter();
  const remainingSeconds = useRemainingSeconds(outage, 'fridge');
  const timeLeft =
    remainingSeconds > 0 ? `${formatCountdown(remainingSeconds)} left` : EXPIRED_TIMER_TEXT;

  return (
    <Typography
      variant="label"
      color={fixedColors.amber}
      accessibilityLabel={`Fridge: ${describeCountdown(remainingSeconds, formatter)}`}
      style={styles.caption}
    >
      Fridge: {timeLeft}
    </Typography>
  );
}

const styles = StyleSheet.create({
  caption: { fontVariant: ['tabular-nums'] },
});
