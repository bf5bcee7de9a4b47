import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { BatchDraft } from '@/domain/supplies/supplyChanges';
import { searchLines } from '@/domain/supplies/lineSearch';
import { useStoreSelector } from '@/hooks/useStore';
import { selectLineSections } from '@/redux/selectors/supplyListSelectors';
import { spacing } from '@/theme';
import type { LineFilter } from '@/types/supplies';

import { SearchField } from '../form/SearchField';
import { screenStyles } from '../layout/ScreenFrame';
import { CategoryHeader } from './CategoryHeader';
import { ClearExpiredButton } from './ClearExpiredButton';
import { NoMatchesPanel } from './NoMatchesPanel';
import { SupplyFilters } from './SupplyFilters';
import { SupplyRow } from './SupplyRow';

/** In screen heights. It keeps under 100 rows mounted on the tallest phone. */
const WINDOW_SIZE = 5;

interface SupplyListProps {
  filter: LineFilter;
  onChangeFilter: (filter: LineFilter) => void;
  onOpenEditor: (subject: BatchDraft) => void;
}

export function SupplyList({
  filter,
  onChangeFilter,
  onOpenEditor,
}: SupplyListProps): ReactElement {
  const allSections = useStoreSelector(selectLineSections);
  const [query, setQuery] = useState('');
  const [storageLocation, setStorageLocation] = useState<string | null>(null);
  const criteria = useMemo(
    () => ({ query, filter, storageLocation }),
    [query, filter, storageLocation],
  );
  const sections = useMemo(
    () =>
      searchLines(allSections, criteria).map((section) => ({ ...section, key: section.category })),
    [allSections, criteria],
  );

  function showAllSupplies(): void {
    setQuery('');
    setStorageLocation(null);
    onChangeFilter('all');
  }

  return (
    <SectionList
      sections={sections}
      windowSize={WINDOW_SIZE}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.listContent}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField label="Search supplies" value={query} onChangeText={setQuery} />
          <SupplyFilters
            filter={filter}
            storageLocation={storageLocation}
            onChangeFilter={onChangeFilter}
            onChangeLocation={setStorageLocation}
          />
          {filter === 'expiring' && (
            <ClearExpiredButton sections={sections} storageLocation={storageLocation} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <NoMatchesPanel criteria={criteria} onShowAll={showAllSupplies} />
        </View>
      }
      renderSectionHeader={({ section }) => <CategoryHeader category={section.category} />}
      renderItem={({ item, index, section }) => (
        <SupplyRow
          summary={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          shouldOfferRotation={filter === 'expiring'}
          storageLocation={storageLocation}
          onOpenEditor={onOpenEditor}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.sm },
  empty: { marginTop: spacing.lg },
});
