import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '@/content/categories';
import type { CatalogFilter } from '@/domain/shopping/quickAdd';
import { spacing } from '@/theme';
import { SUPPLY_CATEGORIES } from '@/types/supplies';

import { ChoiceChips, type Choice } from '../form/ChoiceChips';
import { SearchField } from '../form/SearchField';
import { Typography } from '../ui/Typography';

const CATEGORY_CHOICES = SUPPLY_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

interface CatalogFiltersProps {
  query: string;
  filter: CatalogFilter;
  selectedCount: number;
  hasEntries: boolean;
  onChangeQuery: (query: string) => void;
  onChangeFilter: (filter: CatalogFilter) => void;
}

export function CatalogFilters({
  query,
  filter,
  selectedCount,
  hasEntries,
  onChangeQuery,
  onChangeFilter,
}: CatalogFiltersProps): ReactElement {
  const choices: Choice<CatalogFilter>[] = [
    { value: 'common', label: 'Common' },
    { value: 'selected', label: `Selected · ${selectedCount}` },
    ...CATEGORY_CHOICES,
  ];

  return (
    <View style={styles.filters}>
      <SearchField label="Search the catalog" value={query} onChangeText={onChangeQuery} />
      <ChoiceChips
        label="Show"
        isLabelHidden
        isScrollable
        choices={choices}
        value={query.trim() === '' ? filter : null}
        onChange={(nextFilter) => {
          onChangeQuery('');
          onChangeFilter(nextFilter);
        }}
      />
      {hasEntries && (
        <Typography variant="caption">
          Tap + to add a package. Tap a name to type an amount.
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, marginBottom: spacing.sm },
});
