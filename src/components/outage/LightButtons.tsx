import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { fixedColors, spacing } from '@/theme';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

export function LightButtons(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useDesignTokens();

  return (
    <View style={styles.row}>
      <Card
        accessibilityLabel="Flashlight"
        onPress={() => navigation.navigate('ScreenLight', { mode: 'flashlight' })}
        style={[styles.button, styles.flashlight]}
      >
        <Icon name="flashlight" color={fixedColors.onAmber} size={28} />
        <Typography variant="button" color={fixedColors.onAmber}>
          Flashlight
        </Typography>
      </Card>
      <Card
        accessibilityLabel="Night light"
        onPress={() => navigation.navigate('ScreenLight', { mode: 'nightLight' })}
        style={styles.button}
      >
        <Icon name="moon" color={colors.text} size={24} />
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
    flexDirection: 'row',
    borderColor: fixedColors.amber,
    backgroundColor: fixedColors.amber,
  },
});
