import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import type { Outage } from '@/types/outage';

import { Card } from '../ui/Card';
import { FoodCountdown } from './FoodCountdown';
import { FreezerLevelChoice } from './FreezerLevelChoice';
import { FridgeOpeningControls } from './FridgeOpeningControls';
import { TimerExplanation } from './TimerExplanation';
import { TimersNotStartedCard } from './TimersNotStartedCard';

interface TimerCardsProps {
  /** Undefined when the write that starts the outage has failed. */
  outage: Outage | undefined;
  /** Adds each timer's deadline and basis, and the freezer choice. */
  isDetailed?: boolean;
  onOpenDetails?: () => void;
}

export function TimerCards({
  outage,
  isDetailed = false,
  onOpenDetails,
}: TimerCardsProps): ReactElement {
  if (!outage) return <TimersNotStartedCard onOpenGuidance={onOpenDetails} />;

  return (
    <>
      <Card style={styles.card}>
        <FoodCountdown outage={outage} appliance="fridge" onPress={onOpenDetails} />
        {isDetailed && <TimerExplanation outage={outage} appliance="fridge" />}
        <FridgeOpeningControls openingCount={outage.fridgeOpenedCount} />
      </Card>
      <Card style={styles.card}>
        <FoodCountdown outage={outage} appliance="freezer" onPress={onOpenDetails} />
        {isDetailed && <FreezerLevelChoice isFreezerFull={outage.isFreezerFull} />}
        {isDetailed && <TimerExplanation outage={outage} appliance="freezer" />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
