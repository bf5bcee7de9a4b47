import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TintName } from '@/theme';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import type { IconName } from '../ui/iconSymbols';
import { Typography } from '../ui/Typography';

interface TransferCardProps {
  icon: IconName;
  tint: TintName;
  title: string;
  message: string;
  children: ReactNode;
}

export function TransferCard({
  icon,
  tint,
  title,
  message,
  children,
}: TransferCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconCircle icon={icon} tint={tint} />
        <Typography role="heading" variant="subheading" style={styles.title}>
          {title}
        </Typography>
      </View>
      <Typography isSecondary>{message}</Typography>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
