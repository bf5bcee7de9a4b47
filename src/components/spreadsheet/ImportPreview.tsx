import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { findExistingItems, hasRepeatedBatch } from '@/domain/existingStock';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import { addSupplies } from '@/redux/thunks/supplyThunks';
import { spacing } from '@/theme';
import type { SupplyFields } from '@/types/supplies';
import type { CsvPreview, CsvProblem } from '@/validations/csv/csvResult';

import { DetailScreen } from '../layout/DetailScreen';
import { screenStyles } from '../layout/ScreenFrame';
import { Button } from '../ui/Button';
import { CardListCell } from '../ui/CardListCell';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { ImportItemRow } from './ImportItemRow';
import { ImportSummary } from './ImportSummary';

function describeLocation({ rowNumber, columnName }: CsvProblem): string {
  return columnName === null ? `Row ${rowNumber}` : `Row ${rowNumber}, column “${columnName}”`;
}

interface ImportPreviewProps {
  fileName: string;
  preview: CsvPreview;
  onClose: () => void;
}

export function ImportPreview({ fileName, preview, onClose }: ImportPreviewProps): ReactElement {
  const runUndoableChange = useUndoableChange();
  const { formatCount } = useFormatter();
  const supplies = useStoreSelector(selectSupplyItems);
  const [shouldSkipExisting, setShouldSkipExisting] = useState(() =>
    hasRepeatedBatch(preview.items, supplies),
  );

  const existingItems = useMemo(
    () => findExistingItems(preview.items, supplies),
    [preview, supplies],
  );
  const additions = shouldSkipExisting
    ? preview.items.filter((item) => !existingItems.has(item))
    : preview.items;
  const countText = formatCount(additions.length, 'row');
  const sections = [
    { key: 'problems', title: 'Left out until fixed in the file', data: preview.problems },
    { key: 'additions', title: 'Will be added', data: additions },
  ].filter(({ data }) => data.length > 0);

  const importing = useSubmission(async () => {
    if (await runUndoableChange(addSupplies(additions), `Imported ${countText}`)) onClose();
  });

  return (
    <DetailScreen
      title="Import supplies"
      isScrollable={false}
      onBack={onClose}
      footer={
        additions.length > 0 ? (
          <Button
            label={`Import ${countText}`}
            isBusy={importing.isSubmitting}
            onPress={importing.submit}
          />
        ) : (
          <Button label="Close this file" variant="outline" onPress={onClose} />
        )
      }
    >
      <SectionList<CsvProblem | SupplyFields, { title: string }>
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <ImportSummary
            fileName={fileName}
            preview={preview}
            existingCount={existingItems.size}
            shouldSkipExisting={shouldSkipExisting}
            onChangeSkipExisting={setShouldSkipExisting}
          />
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeading title={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardListCell isFirst={index === 0} isLast={index === section.data.length - 1}>
            {'rowNumber' in item ? (
              <ListRow title={describeLocation(item)} subtitle={item.message} />
            ) : (
              <ImportItemRow item={item} isExisting={existingItems.has(item)} />
            )}
          </CardListCell>
        )}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.md },
});
