import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { DetailScreen } from '@/components/layout/DetailScreen';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { CatalogFilters } from '@/components/quickAdd/CatalogFilters';
import { CatalogRow } from '@/components/quickAdd/CatalogRow';
import { NoEntriesPanel } from '@/components/quickAdd/NoEntriesPanel';
import { QuantitySheet } from '@/components/quickAdd/QuantitySheet';
import { RunwayPreview } from '@/components/quickAdd/RunwayPreview';
import { Button } from '@/components/ui/Button';
import { CardListCell } from '@/components/ui/CardListCell';
import {
  addSelectedPackages,
  filterCatalog,
  listSelectedBatches,
  setSelectedQuantity,
  type CatalogFilter,
  type CatalogSelection,
} from '@/domain/shopping/quickAdd';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import { addSupplies } from '@/redux/thunks/supplyThunks';
import type { CatalogEntry } from '@/types/content';

/** Covers the common entries, so that none is blank during the first scroll. */
const INITIAL_ROW_COUNT = 24;

export function QuickAddScreen(): ReactElement {
  const navigation = useNavigation();
  const runUndoableChange = useUndoableChange();
  const { formatCount, unitSystem } = useFormatter();
  const supplies = useStoreSelector(selectSupplyItems);
  const [selection, setSelection] = useState<CatalogSelection>(new Map());
  const [filter, setFilter] = useState<CatalogFilter>('common');
  const [query, setQuery] = useState('');
  const [editedEntry, setEditedEntry] = useState<CatalogEntry | null>(null);

  const entries = filterCatalog(filter, query, selection);
  const additions = listSelectedBatches(selection, supplies, unitSystem);
  const hasSelection = additions.length > 0;
  const countText = formatCount(additions.length, 'supply', 'supplies');

  const addPackages = useCallback((entry: CatalogEntry, packageCount: number) => {
    setSelection((current) => addSelectedPackages(current, entry, packageCount));
  }, []);

  const saving = useSubmission(async () => {
    if (await runUndoableChange(addSupplies(additions), `Added ${countText}`)) navigation.goBack();
  });

  return (
    <DetailScreen
      title="Quick add"
      isDirty={hasSelection}
      isScrollable={false}
      footer={
        <>
          <RunwayPreview additions={additions} />
          <Button
            label={hasSelection ? `Save ${countText}` : 'Save'}
            isDisabled={!hasSelection}
            isBusy={saving.isSubmitting}
            onPress={saving.submit}
          />
        </>
      }
    >
      <FlatList
        data={entries}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <CatalogFilters
            query={query}
            filter={filter}
            selectedCount={additions.length}
            hasEntries={entries.length > 0}
            onChangeQuery={setQuery}
            onChangeFilter={setFilter}
          />
        }
        ListEmptyComponent={
          <NoEntriesPanel query={query} onShowCommon={() => setFilter('common')} />
        }
        renderItem={({ item: entry, index }) => (
          <CardListCell isFirst={index === 0} isLast={index === entries.length - 1}>
            <CatalogRow
              entry={entry}
              quantity={selection.get(entry.key) ?? 0}
              onAddPackages={addPackages}
              onEditQuantity={setEditedEntry}
            />
          </CardListCell>
        )}
      />
      {editedEntry && (
        <QuantitySheet
          entry={editedEntry}
          quantity={selection.get(editedEntry.key) ?? 0}
          onChange={(quantity) =>
            setSelection(setSelectedQuantity(selection, editedEntry, quantity))
          }
          onClose={() => setEditedEntry(null)}
        />
      )}
    </DetailScreen>
  );
}
