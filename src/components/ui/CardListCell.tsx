import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { Divider } from './Divider';

interface CardListCellProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Adjacent cells look like one `CardList`. */
export function CardListCell({ children, isFirst, isLast }: CardListCellProps): ReactElement {
  const { colors } = useDesignTokens();

  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface, borderColor: colors.cardBorder },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
