import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import type { Identified } from '@/types/primitives';

import { Sheet } from '../layout/Sheet';
import { Divider } from '../ui/Divider';
import type { IconName } from '../ui/iconSymbols';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';
import { OutageSection } from './OutageSection';

interface RecordListSectionProps<Row> {
  icon: IconName;
  title: string;
  rows: readonly Row[];
  emptyMessage: string;
  getName: (row: Row) => string;
  renderDetails: (row: Row) => ReactNode;
}

/** A list of names, each of which opens its details in a sheet. */
export function RecordListSection<Row extends Identified>({
  icon,
  title,
  rows,
  emptyMessage,
  getName,
  renderDetails,
}: RecordListSectionProps<Row>): ReactElement {
  const [openRow, setOpenRow] = useState<Row | null>(null);

  return (
    <OutageSection icon={icon} title={title}>
      {rows.length === 0 ? (
        <Typography variant="caption">{emptyMessage}</Typography>
      ) : (
        <View style={styles.list}>
          {rows.map((row, index) => (
            <Fragment key={row.id}>
              {index > 0 && <Divider />}
              <ListRow title={getName(row)} hasChevron onPress={() => setOpenRow(row)} />
            </Fragment>
          ))}
        </View>
      )}
      {openRow && (
        <Sheet title={getName(openRow)} isCompact onClose={() => setOpenRow(null)}>
          {renderDetails(openRow)}
        </Sheet>
      )}
    </OutageSection>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the first and last rows, which would add to the card's.
  list: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
