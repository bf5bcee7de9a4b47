import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAB_BAR_OVERLAP } from '@/components/layout/ScreenFrame';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { fontFamilies, radii, shadows, spacing } from '@/theme';

import { TAB_ROUTES } from './routes';

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { colors } = useDesignTokens();
  const focusedName = state.routes[state.index]?.name;
  if (!TAB_ROUTES.some(({ name }) => name === focusedName)) return null;

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View style={[styles.backing, { backgroundColor: colors.background }]} />
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.cardBorder }]}
      >
        {TAB_ROUTES.map(({ name, label, icon }) => {
          const isSelected = name === focusedName;
          const color = isSelected ? colors.primary : colors.textSecondary;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  isSelected && { backgroundColor: colors.tints.blue.background },
                ]}
              >
                <Icon name={icon} color={color} />
              </View>
              <Typography
                variant="tab"
                color={color}
                numberOfLines={1}
                style={isSelected && styles.selectedLabel}
              >
                {label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -TAB_BAR_OVERLAP, paddingHorizontal: spacing.lg },
  backing: { position: 'absolute', top: TAB_BAR_OVERLAP, right: 0, bottom: 0, left: 0 },
  bar: {
    ...shadows.floating,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selectedLabel: { fontFamily: fontFamilies.bold },
});
