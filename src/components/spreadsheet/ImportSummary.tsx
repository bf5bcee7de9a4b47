import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';
import type { CsvPreview } from '@/validations/csv/csvResult';

import { EmptyPanel } from '../common/EmptyPanel';
import { SwitchRow } from '../form/SwitchRow';
import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

const MAX_LISTED_VALUES = 12;

function formatList(values: readonly (string | number)[]): string {
  const text = values.slice(0, MAX_LISTED_VALUES).join(', ');
  const unlistedCount = values.length - MAX_LISTED_VALUES;
  return unlistedCount > 0 ? `${text} and ${unlistedCount} more` : text;
}

interface ImportSummaryProps {
  fileName: string;
  preview: CsvPreview;
  /** The number of `preview.items` whose line is already in the supplies. */
  existingCount: number;
  shouldSkipExisting: boolean;
  onChangeSkipExisting: (shouldSkipExisting: boolean) => void;
}

export function ImportSummary({
  fileName,
  preview: { items, problems, ignoredColumns, totalRowNumbers },
  existingCount,
  shouldSkipExisting,
  onChangeSkipExisting,
}: ImportSummaryProps): ReactElement {
  const { formatCount } = useFormatter();
  const problemRowCount = new Set(problems.map(({ rowNumber }) => rowNumber)).size;
  const readText = `${formatCount(items.length, 'row')} read`;

  return (
    <View style={styles.summary}>
      <CardList>
        <ListRow
          title={fileName}
          subtitle={
            problemRowCount > 0
              ? `${readText} · ${formatCount(problemRowCount, 'row')} left out`
              : readText
          }
          leading={<IconCircle icon="spreadsheet" tint="teal" />}
        />
        {ignoredColumns.length > 0 && (
          <ListRow title="Columns not used" subtitle={formatList(ignoredColumns)} />
        )}
        {totalRowNumbers.length > 0 && (
          <ListRow
            title="Totals not added"
            subtitle={`${totalRowNumbers.length === 1 ? 'Row' : 'Rows'} ${formatList(totalRowNumbers)}`}
          />
        )}
        {existingCount > 0 && (
          <SwitchRow
            title="Skip what I already have"
            isOn={shouldSkipExisting}
            onChange={onChangeSkipExisting}
          />
        )}
      </CardList>
      {existingCount > 0 && (
        <Notice
          icon="info"
          tint="amber"
          title={`${formatCount(existingCount, 'row is', 'rows are')} already in your supplies`}
          message={
            shouldSkipExisting
              ? 'What you already have stays as it is.'
              : 'Importing adds to what you have.'
          }
        />
      )}
      {items.length === 0 && problems.length === 0 && (
        <EmptyPanel
          illustration="shelf"
          title="This file has no supplies in it"
          message="Add a row for each supply under the headings, then choose the file again."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
