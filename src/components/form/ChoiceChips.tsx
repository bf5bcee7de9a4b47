import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import type { IconName } from '../ui/iconSymbols';
import { Typography } from '../ui/Typography';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface ChoiceChipsProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  isScrollable?: boolean;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A radio group drawn as chips. */
export function ChoiceChips<Value extends string | number>({
  label,
  isLabelHidden = false,
  isScrollable,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  const { haptics } = useServices();

  return (
    <View>
      {!isLabelHidden && (
        <Typography variant="label" isSecondary>
          {label}
        </Typography>
      )}
      <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            label={choice.label}
            icon={choice.icon}
            accessibilityLabel={choice.accessibilityLabel}
            isSelected={choice.value === value}
            onPress={() => {
              haptics.playSelection();
              onChange(choice.value);
            }}
          />
        ))}
      </ChipRow>
    </View>
  );
}
