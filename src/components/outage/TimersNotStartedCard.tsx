import type { ReactElement } from 'react';

import { FRIDGE_HOURS, FULL_FREEZER_HOURS } from '@/domain/outageTimers';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { startOutage } from '@/redux/thunks/outageThunks';

import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';
import { OutageSection } from './OutageSection';

interface TimersNotStartedCardProps {
  onOpenGuidance?: () => void;
}

export function TimersNotStartedCard({ onOpenGuidance }: TimersNotStartedCardProps): ReactElement {
  const runThunk = useThunkRunner();

  return (
    <OutageSection icon="clock" title="The timers are not running">
      <Typography>
        Note when the power went out. A closed fridge stays cold for up to {FRIDGE_HOURS} hours, and
        a full freezer for about {FULL_FREEZER_HOURS}.
      </Typography>
      <Button variant="outline" label="Start the timers" onPress={() => runThunk(startOutage())} />
      {onOpenGuidance && (
        <Button variant="ghost" label="Food safety guidance" onPress={onOpenGuidance} />
      )}
    </OutageSection>
  );
}
