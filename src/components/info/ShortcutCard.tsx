import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TintName } from '@/theme';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import type { IconName } from '../ui/iconSymbols';
import { Typography } from '../ui/Typography';

interface ShortcutCardProps {
  icon: IconName;
  tint: TintName;
  title: string;
  status: string;
  /** True when the card has a full row to itself. */
  isFullWidth: boolean;
  onPress: () => void;
}

export function ShortcutCard({
  icon,
  tint,
  title,
  status,
  isFullWidth,
  onPress,
}: ShortcutCardProps): ReactElement {
  return (
    <Card
      accessibilityLabel={`${title}, ${status}`}
      onPress={onPress}
      style={isFullWidth ? styles.fullWidthCard : styles.halfWidthCard}
    >
      <IconCircle icon={icon} tint={tint} />
      <View style={styles.text}>
        <Typography variant="subheading">{title}</Typography>
        <Typography variant="caption">{status}</Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidthCard: { flex: 1, gap: spacing.sm },
  fullWidthCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
