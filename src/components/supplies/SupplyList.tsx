import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { BatchDraft } from '@/domain/supplies/supplyChanges';
import { searchLines, type LineCriteria } from '@/domain/supplies/lineSearch';
import { useStoreSelector } from '@/hooks/useStore';
import { selectLineSections } from '@/redux/selectors/supplyListSelectors';
import { spacing } from '@/theme';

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
  criteria: LineCriteria;
  onChangeCriteria: (change: Partial<LineCriteria>) => void;
  onShowAll: () => void;
  onOpenEditor: (subject: BatchDraft) => void;
}

export function SupplyList({
  criteria,
  onChangeCriteria,
  onShowAll,
  onOpenEditor,
}: SupplyListProps): ReactElement {
  const allSections = useStoreSelector(selectLineSections);
  const { query, filter, storageLocation } = criteria;
  const sections = useMemo(
    () =>
      searchLines(allSections, criteria).map((section) => ({ ...section, key: section.category })),
    [allSections, criteria],
  );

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
          <SearchField
            label="Search supplies"
            value={query}
            onChangeText={(text) => onChangeCriteria({ query: text })}
          />
          <SupplyFilters
            filter={filter}
            storageLocation={storageLocation}
            onChangeFilter={(value) => onChangeCriteria({ filter: value })}
            onChangeLocation={(value) => onChangeCriteria({ storageLocation: value })}
          />
          {filter === 'expiring' && (
            <ClearExpiredButton sections={sections} storageLocation={storageLocation} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <NoMatchesPanel criteria={criteria} onShowAll={onShowAll} />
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
  header: { gap: spacing.sm, marginBottom: -spacing.xs },
  empty: { marginTop: spacing.lg },
});
