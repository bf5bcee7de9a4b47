import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { fixedColors, spacing } from '@/theme';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

/** Below this window width, the flashlight's icon goes above its label so that both buttons fit. */
const MIN_WIDTH_FOR_INLINE_ICON = 360;

export function LightButtons(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useDesignTokens();
  const isNarrow = useIsNarrowLayout();
  const isIconInline = useWindowDimensions().width >= MIN_WIDTH_FOR_INLINE_ICON;

  return (
    <View style={styles.row}>
      <Card
        accessibilityLabel="Flashlight"
        onPress={() => navigation.navigate('ScreenLight', { mode: 'flashlight' })}
        style={[styles.button, styles.flashlight, isIconInline && styles.inlineIcon]}
      >
        <Icon name="flashlight" color={fixedColors.onAmber} size={28} />
        <Typography variant="button" color={fixedColors.onAmber}>
          Flashlight
        </Typography>
      </Card>
      <Card
        accessibilityLabel="Night light"
        onPress={() => navigation.navigate('ScreenLight', { mode: 'nightLight' })}
        style={[styles.button, isNarrow && isIconInline && styles.inlineIcon]}
      >
        <Icon name="moon" color={colors.text} size={28} />
        <Typography variant="button">Night light</Typography>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.sm,
    minHeight: 76,
    padding: spacing.sm,
  },
  flashlight: {
    flexGrow: 3,
    borderColor: fixedColors.amber,
    backgroundColor: fixedColors.amber,
  },
  inlineIcon: { flexDirection: 'row' },
});
