import { useState, type ReactElement } from 'react';

import { createBlankFields } from '@/domain/supplies/editedFields';
import type { BatchDraft } from '@/domain/supplies/supplyChanges';
import { useStoreSelector } from '@/hooks/useStore';
import { selectUnitSystem } from '@/redux/selectors/recordSelectors';

import { EmptyPanel } from '../common/EmptyPanel';
import { SupplyEditor } from '../supplyEditor/SupplyEditor';

interface NoEntriesPanelProps {
  /** Blank when the list is empty because nothing is selected. */
  query: string;
  onShowCommon: () => void;
}

export function NoEntriesPanel({ query, onShowCommon }: NoEntriesPanelProps): ReactElement {
  const unitSystem = useStoreSelector(selectUnitSystem);
  const [editorSubject, setEditorSubject] = useState<BatchDraft | null>(null);
  const name = query.trim();

  if (name === '') {
    return (
      <EmptyPanel
        illustration="shelf"
        title="Nothing selected yet"
        message="Tap + on what you have at home, and it is listed here."
        action={{ label: 'Show common supplies', onPress: onShowCommon }}
      />
    );
  }

  return (
    <>
      <EmptyPanel
        illustration="search"
        title="Not in the catalog"
        message="Try another word, or add it yourself. What you have selected stays."
        action={{
          label: 'Add it yourself',
          onPress: () => setEditorSubject({ ...createBlankFields('other', unitSystem), name }),
        }}
      />
      {editorSubject && <SupplyEditor subject={editorSubject} onChangeSubject={setEditorSubject} />}
    </>
  );
}
