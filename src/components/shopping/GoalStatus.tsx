import type { ReactElement } from 'react';

import { findNextGoal } from '@/domain/milestones';
import { useStoreSelector } from '@/hooks/useStore';
import { selectGoalDays } from '@/redux/selectors/shoppingSelectors';
import { selectExpiryCounts } from '@/redux/selectors/supplySelectors';

import { EmptyPanel } from '../common/EmptyPanel';
import { Notice } from '../ui/Notice';

/** Shown in place of the purchases when there are none. */
export function GoalStatus(): ReactElement {
  const goalDays = useStoreSelector(selectGoalDays);
  const { expiredCount, expiringCount } = useStoreSelector(selectExpiryCounts);
  const nextGoalDays = findNextGoal(goalDays);

  if (expiredCount > 0) {
    return (
      <Notice
        icon="refresh"
        title="Nothing new to buy"
        message={`Once what has expired is replaced, you have everything for ${goalDays} days.`}
      />
    );
  }

  const title = `You are set for ${goalDays} days`;
  const message =
    nextGoalDays === null
      ? 'There is nothing new to buy. From here, just keep it fresh.'
      : `There is nothing new to buy. When you are ready, aim for ${nextGoalDays} days.`;
  return expiringCount > 0 ? (
    <Notice icon="checkCircle" tint="green" title={title} message={message} />
  ) : (
    <EmptyPanel illustration="done" title={title} message={message} />
  );
}
