import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { screenStyles } from './ScreenFrame';

/** Taller than any overscroll, so that pulling down on iOS shows only the hero's color. */
const OVERSCROLL_HEIGHT = 1000;

interface HeroScreenProps {
  hero: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that starts with the navy hero. The status bar always has the hero's color behind it. */
export function HeroScreen({ hero, footer, children }: HeroScreenProps): ReactElement {
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const heroColor = { backgroundColor: colors.hero };

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[heroColor, { height: insets.top }]} />
      <ScrollView>
        <View style={[styles.overscroll, heroColor]} />
        <View style={[styles.hero, heroColor]}>{hero}</View>
        <View style={[screenStyles.listContent, styles.content]}>{children}</View>
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    right: 0,
    left: 0,
    height: OVERSCROLL_HEIGHT,
  },
  hero: {
    paddingHorizontal: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  content: { gap: spacing.md, paddingTop: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
