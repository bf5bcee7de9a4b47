import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  calculateDeadline,
  FRIDGE_HOURS,
  FULL_FREEZER_HOURS,
  HALF_FULL_FREEZER_HOURS,
  MINUTES_PER_FRIDGE_OPENING,
} from '@/domain/outageTimers';
import { useInstantText } from '@/hooks/useInstantText';
import type { Appliance } from '@/types/content';
import type { Outage } from '@/types/outage';

import { Typography } from '../ui/Typography';

const EXPLANATIONS: Record<Appliance, string> = {
  fridge: `A closed fridge stays cold for up to ${FRIDGE_HOURS} hours. Each opening takes off ${MINUTES_PER_FRIDGE_OPENING} minutes, which is Tideover’s own estimate.`,
  freezer: `A closed freezer stays cold for about ${FULL_FREEZER_HOURS} hours when full, and ${HALF_FULL_FREEZER_HOURS} when half full.`,
};

interface TimerExplanationProps {
  outage: Outage;
  appliance: Appliance;
}

export function TimerExplanation({ outage, appliance }: TimerExplanationProps): ReactElement {
  const deadlineText = useInstantText(calculateDeadline(outage, appliance));

  return (
    <View>
      <Typography variant="bodyStrong">Until {deadlineText}</Typography>
      <Typography variant="caption">{EXPLANATIONS[appliance]}</Typography>
    </View>
  );
}
