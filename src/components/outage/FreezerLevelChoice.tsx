import type { ReactElement } from 'react';

import { useThunkRunner } from '@/hooks/useThunkRunner';
import { setFreezerFull } from '@/redux/thunks/outageThunks';

import { ChoiceChips, type Choice } from '../form/ChoiceChips';

const LEVELS: Choice<'full' | 'halfFull'>[] = [
  { value: 'full', label: 'Full' },
  { value: 'halfFull', label: 'Half full' },
];

export function FreezerLevelChoice({ isFreezerFull }: { isFreezerFull: boolean }): ReactElement {
  const runThunk = useThunkRunner();

  return (
    <ChoiceChips
      label="How full is the freezer?"
      choices={LEVELS}
      value={isFreezerFull ? 'full' : 'halfFull'}
      onChange={(level) => runThunk(setFreezerFull(level === 'full'))}
    />
  );
}
