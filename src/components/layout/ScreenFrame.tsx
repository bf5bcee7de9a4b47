import { useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { radii, spacing } from '@/theme';

/** How far the floating tab bar extends over the bottom of a screen. */
export const TAB_BAR_OVERLAP = radii.sheet;

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself; give it `screenStyles.listContent`. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  children: ReactNode;
}

/** Safe areas, background, scrolling and keyboard avoidance for a screen. */
export function ScreenFrame({
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useScrollToFocusedInput(scrollRef);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom },
        ]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            <View ref={contentRef} style={[screenStyles.listContent, styles.gap]}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, hasTabBar && styles.footerAboveTabBar]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export const screenStyles = StyleSheet.create({
  listContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: TAB_BAR_OVERLAP + spacing.lg,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  gap: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footerAboveTabBar: { marginBottom: TAB_BAR_OVERLAP },
});
