import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import type { Appliance } from '@/types/content';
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
  onOpenDetails?: (appliance: Appliance) => void;
}

export function TimerCards({
  outage,
  isDetailed = false,
  onOpenDetails,
}: TimerCardsProps): ReactElement {
  const openFridge = onOpenDetails && (() => onOpenDetails('fridge'));
  const openFreezer = onOpenDetails && (() => onOpenDetails('freezer'));
  if (!outage) return <TimersNotStartedCard onOpenGuidance={openFridge} />;

  return (
    <>
      <Card style={styles.card}>
        <FoodCountdown outage={outage} appliance="fridge" onPress={openFridge} />
        {isDetailed && <TimerExplanation outage={outage} appliance="fridge" />}
        <FridgeOpeningControls openingCount={outage.fridgeOpenedCount} />
      </Card>
      <Card style={styles.card}>
        <FoodCountdown outage={outage} appliance="freezer" onPress={openFreezer} />
        {isDetailed && <FreezerLevelChoice isFreezerFull={outage.isFreezerFull} />}
        {isDetailed && <TimerExplanation outage={outage} appliance="freezer" />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
