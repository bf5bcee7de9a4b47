import { useState, type ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectFilterCounts, selectStorageLocations } from '@/redux/selectors/supplyListSelectors';
import type { LineFilter } from '@/types/supplies';

import { MenuSheet, type MenuAction } from '../layout/MenuSheet';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface SupplyFiltersProps {
  filter: LineFilter;
  storageLocation: string | null;
  onChangeFilter: (filter: LineFilter) => void;
  onChangeLocation: (storageLocation: string | null) => void;
}

export function SupplyFilters({
  filter,
  storageLocation,
  onChangeFilter,
  onChangeLocation,
}: SupplyFiltersProps): ReactElement {
  const { formatNumber } = useFormatter();
  const counts = useStoreSelector(selectFilterCounts);
  const locations = useStoreSelector(selectStorageLocations);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const filters: { value: LineFilter; label: string }[] = [
    { value: 'all', label: 'All' },
    { value: 'expiring', label: `Expiring · ${formatNumber(counts.expiring)}` },
    { value: 'belowTarget', label: `Below target · ${formatNumber(counts.belowTarget)}` },
  ];
  const locationActions: MenuAction[] = [
    {
      icon: storageLocation === null ? 'check' : 'home',
      label: 'Everywhere',
      onPress: () => onChangeLocation(null),
    },
    ...locations.map((label): MenuAction => ({
      icon: label === storageLocation ? 'check' : 'location',
      label,
      onPress: () => onChangeLocation(label),
    })),
  ];

  return (
    <>
      <ChipRow isScrollable>
        {filters.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === filter}
            onPress={() => onChangeFilter(value)}
          />
        ))}
        {(locations.length > 0 || storageLocation !== null) && (
          <Chip
            icon="location"
            label={storageLocation ?? 'Location'}
            emphasis={storageLocation === null ? undefined : 'filled'}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </ChipRow>
      {isMenuOpen && (
        <MenuSheet
          title="Storage location"
          actions={locationActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
