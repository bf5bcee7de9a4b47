import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/theme';

/** Lays out its children in equal columns, or stacks them when large text needs the width. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={[styles.container, !isNarrow && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={!isNarrow && styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
