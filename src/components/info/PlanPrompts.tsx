import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanPrompt } from '@/domain/planPrompts';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Typography } from '../ui/Typography';

interface PlanPromptsProps {
  prompts: readonly PlanPrompt[];
  /** Shows every prompt under a question, instead of one scrolling line. */
  isExpanded: boolean;
  onSelect: (prompt: PlanPrompt) => void;
}

export function PlanPrompts({
  prompts,
  isExpanded,
  onSelect,
}: PlanPromptsProps): ReactElement | null {
  if (prompts.length === 0) return null;

  return (
    <View>
      {isExpanded && (
        <Typography variant="label" isSecondary>
          Not sure where to start? Add a heading.
        </Typography>
      )}
      <ChipRow isScrollable={!isExpanded}>
        {prompts.map((prompt) => (
          <Chip
            key={prompt}
            label={prompt}
            accessibilityLabel={`Add heading: ${prompt}`}
            icon={isExpanded ? undefined : 'add'}
            emphasis="outline"
            onPress={() => onSelect(prompt)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
