import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  describeCountdown,
  EXPIRED_TIMER_TEXT,
  formatCountdown,
  getTimerName,
} from '@/domain/outageText';
import { getTimerLengthSeconds } from '@/domain/outageTimers';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { spacing } from '@/theme';
import type { Appliance } from '@/types/content';
import type { Outage } from '@/types/outage';

import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface FoodCountdownProps {
  outage: Outage;
  appliance: Appliance;
  onPress?: () => void;
}

/** The only part of an outage screen that re-renders on a tick. */
export function FoodCountdown({ outage, appliance, onPress }: FoodCountdownProps): ReactElement {
  const { colors } = useDesignTokens();
  const formatter = useFormatter();
  const remainingSeconds = useRemainingSeconds(outage, appliance);
  const timerName = getTimerName(outage, appliance);
  const label = `${timerName}: ${describeCountdown(remainingSeconds, formatter)}`;

  const content = (
    <>
      <View style={styles.titleRow}>
        <Icon name={appliance} color={colors.textSecondary} />
        <Typography isSecondary style={styles.title}>
          {timerName}
        </Typography>
        {onPress && <Icon name="chevronRight" color={colors.textSecondary} />}
      </View>
      {remainingSeconds > 0 ? (
        <>
          <Typography variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatCountdown(remainingSeconds)}
          </Typography>
          <ProgressBar share={remainingSeconds / getTimerLengthSeconds(outage, appliance)} />
        </>
      ) : (
        <Typography variant="heading" color={colors.tints.amber.foreground} style={styles.expired}>
          {EXPIRED_TIMER_TEXT}
        </Typography>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="timer" aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  expired: { paddingVertical: spacing.sm },
});
