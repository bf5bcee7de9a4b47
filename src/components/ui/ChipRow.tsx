import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/theme';

interface ChipRowProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  children: ReactNode;
  /** Scrolls sideways across the screen inset instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({
  children,
  isScrollable = false,
  ...accessibilityProps
}: ChipRowProps): ReactElement {
  if (!isScrollable) {
    return (
      <View style={[styles.row, styles.wrapping]} {...accessibilityProps}>
        {children}
      </View>
    );
  }

  // Gesture Handler's ScrollView also receives horizontal drags inside a bottom sheet.
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View style={[styles.row, styles.inset]} {...accessibilityProps}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
});
