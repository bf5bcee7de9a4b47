import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/iconSymbols';
import { Typography } from '../ui/Typography';

interface OutageSectionProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** A card with its heading inside. */
export function OutageSection({ icon, title, children }: OutageSectionProps): ReactElement {
  const { colors } = useDesignTokens();

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={colors.textSecondary} />
        <Typography role="heading" isSecondary style={styles.title}>
          {title}
        </Typography>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
