import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyPanel } from '@/components/common/EmptyPanel';
import { FieldError } from '@/components/form/FieldError';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { CatalogFilters } from '@/components/quickAdd/CatalogFilters';
import { CatalogRow } from '@/components/quickAdd/CatalogRow';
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
import { useStoreDispatch } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { useUndoToast } from '@/hooks/useUndoToast';
import { addSupplies } from '@/redux/thunks/supplyThunks';
import type { CatalogEntry } from '@/types/content';

/** Covers the common entries, so that none is blank during the first scroll. */
const INITIAL_ROW_COUNT = 24;

export function QuickAddScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const showUndoToast = useUndoToast();
  const { formatCount, unitSystem } = useFormatter();
  const [selection, setSelection] = useState<CatalogSelection>(new Map());
  const [filter, setFilter] = useState<CatalogFilter>('common');
  const [query, setQuery] = useState('');
  const [editedEntry, setEditedEntry] = useState<CatalogEntry | null>(null);

  const entries = filterCatalog(filter, query, selection);
  const additions = listSelectedBatches(selection, unitSystem);
  const hasSelection = additions.length > 0;
  const countText = formatCount(additions.length, 'supply', 'supplies');

  const addPackages = useCallback((entry: CatalogEntry, packageCount: number) => {
    setSelection((current) => addSelectedPackages(current, entry, packageCount));
  }, []);

  const saving = useSubmission(async () => {
    const changes = await dispatch(addSupplies(additions));
    showUndoToast(`Added ${countText}`, changes);
    navigation.goBack();
  });

  return (
    <DetailScreen
      title="Quick add"
      isDirty={hasSelection}
      isScrollable={false}
      footer={
        <>
          <RunwayPreview additions={additions} />
          <FieldError message={saving.errorMessage} />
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
            onChangeQuery={setQuery}
            onChangeFilter={setFilter}
          />
        }
        ListEmptyComponent={
          query.trim() === '' ? (
            <EmptyPanel
              illustration="shelf"
              title="Nothing selected yet"
              message="Tap + on what you have at home, and it is listed here."
              action={{ label: 'Show common supplies', onPress: () => setFilter('common') }}
            />
          ) : (
            <EmptyPanel
              illustration="search"
              title="Not in the catalog"
              message="Try another word. You can add anything else by name on the Supplies tab."
            />
          )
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
