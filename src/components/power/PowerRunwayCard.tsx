import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { POWER_GOAL_HOURS } from '@/domain/power';
import { floorTo } from '@/domain/rounding';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';

interface PowerRunwayCardProps {
  hours: number;
  peakLoadHours: number;
}

export function PowerRunwayCard({ hours, peakLoadHours }: PowerRunwayCardProps): ReactElement {
  const { colors } = useDesignTokens();
  const { formatHours, formatTenths } = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const isGoalMet = floorTo(hours) >= POWER_GOAL_HOURS;
  const tint = isGoalMet ? 'green' : 'violet';

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <View accessible style={styles.text}>
          <Typography variant="label" isSecondary>
            Your essentials could run for
          </Typography>
          <Typography variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatTenths(hours)} <Typography variant="heading">h</Typography>
          </Typography>
        </View>
        {!isNarrow && <IconCircle icon="power" tint={tint} size={56} />}
      </View>
      <ProgressBar share={hours / POWER_GOAL_HOURS} color={colors.tints[tint].foreground} />
      <View style={styles.captions}>
        <Typography variant="caption">
          {formatHours(peakLoadHours)} with everything on at once
        </Typography>
        <Typography variant="caption">
          {isGoalMet ? `${POWER_GOAL_HOURS} h goal met` : `Goal ${POWER_GOAL_HOURS} h`}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
