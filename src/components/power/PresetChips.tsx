import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { normalizeForSearch } from '@/domain/text';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import type { IconName } from '../ui/iconSymbols';
import { Typography } from '../ui/Typography';

interface PresetChipsProps<Preset> {
  presets: readonly Preset[];
  /** The text of the name field, which filters `presets` unless it is a preset's full name. */
  typedName: string;
  collapsedCount: number;
  getIcon?: (name: string) => IconName;
  onSelect: (preset: Preset) => void;
}

export function PresetChips<Preset extends { name: string }>({
  presets,
  typedName,
  collapsedCount,
  getIcon,
  onSelect,
}: PresetChipsProps<Preset>): ReactElement | null {
  const isShort = useIsShortLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const isPresetName = presets.some(({ name }) => name === typedName);
  const query = isPresetName ? '' : normalizeForSearch(typedName);
  const matches = presets.filter(({ name }) => normalizeForSearch(name).includes(query));
  const visiblePresets = matches.filter(
    ({ name }, index) => isExpanded || index < collapsedCount || name === typedName,
  );
  const hiddenCount = matches.length - visiblePresets.length;
  if (matches.length === 0) return null;

  return (
    <View>
      <Typography variant="label" isSecondary>
        Or start from typical values
      </Typography>
      <ChipRow isScrollable={isShort && !isExpanded}>
        {visiblePresets.map((preset) => (
          <Chip
            key={preset.name}
            label={preset.name}
            icon={getIcon?.(preset.name)}
            emphasis={preset.name === typedName ? 'filled' : undefined}
            onPress={() => {
              setIsExpanded(false);
              onSelect(preset);
            }}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={`${hiddenCount} more`}
            icon="chevronDown"
            emphasis="outline"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipRow>
    </View>
  );
}
