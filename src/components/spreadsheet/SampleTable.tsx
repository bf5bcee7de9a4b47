import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { Typography } from '../ui/Typography';

const ROWS = [
  ['Name', 'Quantity', 'Expires'],
  ['Baked beans', '12 cans', 'Mar 2029'],
  ['Flashlight', '2', ''],
];

/** A picture of a small spreadsheet that the import accepts. */
export function SampleTable(): ReactElement {
  const { colors } = useDesignTokens();

  return (
    <View aria-hidden style={[styles.table, { borderColor: colors.inputBorder }]}>
      {ROWS.map((cells, rowIndex) => (
        <View
          key={cells[0]}
          style={[
            styles.row,
            rowIndex === 0
              ? { backgroundColor: colors.panel }
              : [styles.bodyRow, { borderColor: colors.inputBorder }],
          ]}
        >
          {cells.map((cell, columnIndex) => (
            <Typography
              key={cell}
              variant={rowIndex === 0 ? 'label' : 'caption'}
              color={rowIndex === 0 ? colors.primary : colors.text}
              allowFontScaling={false}
              style={columnIndex === 0 ? styles.nameCell : styles.cell}
            >
              {cell}
            </Typography>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: radii.control, overflow: 'hidden' },
  row: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  bodyRow: { borderTopWidth: 1 },
  nameCell: { flex: 4 },
  cell: { flex: 3 },
});
