import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { EmptyPanel } from '@/components/common/EmptyPanel';
import { TabScreen } from '@/components/layout/TabScreen';
import { SupplyList } from '@/components/supplies/SupplyList';
import { SupplyEditor } from '@/components/supplyEditor/SupplyEditor';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { createBlankFields } from '@/domain/supplies/editedFields';
import type { LineCriteria } from '@/domain/supplies/lineSearch';
import type { BatchDraft } from '@/domain/supplies/supplyChanges';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useStoreSelector } from '@/hooks/useStore';
import { selectUnitSystem } from '@/redux/selectors/recordSelectors';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import type { RouteParamList } from '@/types/navigation';

type ScreenProps = BottomTabScreenProps<RouteParamList, 'Supplies'>;

const EMPTY_SEARCH = { query: '', storageLocation: null };

export function SuppliesScreen(): ReactElement {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { params } = useRoute<ScreenProps['route']>();
  const { colors } = useDesignTokens();
  const unitSystem = useStoreSelector(selectUnitSystem);
  const isEmpty = useStoreSelector((state) => selectSupplyItems(state).length === 0);
  const [editorSubject, setEditorSubject] = useState<BatchDraft | null>(null);

  const [search, setSearch] = useState<Omit<LineCriteria, 'filter'>>(EMPTY_SEARCH);
  // The filter is a route parameter, because other screens link to a filtered list.
  const filter = params?.filter ?? 'all';
  const criteria = useMemo(() => ({ ...search, filter }), [search, filter]);

  function changeCriteria({ filter: newFilter, ...searchChange }: Partial<LineCriteria>): void {
    setSearch((current) => ({ ...current, ...searchChange }));
    if (newFilter) navigation.setParams({ filter: newFilter });
  }

  const showAllSupplies = (): void => changeCriteria({ ...EMPTY_SEARCH, filter: 'all' });

  // Food is the default because a miscategorized item then adds nothing to the runway.
  const addSupply = (): void => setEditorSubject(createBlankFields('food', unitSystem));

  return (
    <TabScreen
      title="Supplies"
      isScrollable={isEmpty}
      actions={
        <>
          <IconButton
            icon="checklist"
            label="Quick add"
            backgroundColor={colors.panel}
            onPress={() => navigation.navigate('QuickAdd')}
          />
          <IconButton
            icon="cart"
            label="Shopping list"
            backgroundColor={colors.panel}
            onPress={() => navigation.navigate('ShoppingList')}
          />
          <IconButton
            icon="add"
            label="Add a supply"
            color={colors.onPrimary}
            backgroundColor={colors.primary}
            onPress={addSupply}
          />
        </>
      }
    >
      {isEmpty ? (
        <EmptyPanel
          illustration="shelf"
          title="Nothing logged yet"
          message="Tap through a list of everyday things to log a whole cupboard in a minute."
          action={{ label: 'Pick from a list', onPress: () => navigation.navigate('QuickAdd') }}
        >
          <Button
            label="Import a spreadsheet"
            variant="ghost"
            onPress={() => navigation.navigate('Spreadsheet')}
          />
        </EmptyPanel>
      ) : (
        <SupplyList
          criteria={criteria}
          onChangeCriteria={changeCriteria}
          onShowAll={showAllSupplies}
          onOpenEditor={setEditorSubject}
        />
      )}
      {editorSubject && (
        <SupplyEditor
          key={editorSubject.id}
          subject={editorSubject}
          onChangeSubject={setEditorSubject}
          // The criteria could hide a newly added supply.
          onCommit={editorSubject.name === '' ? showAllSupplies : undefined}
        />
      )}
    </TabScreen>
  );
}
