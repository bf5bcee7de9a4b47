import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_READINESS_POINTS, type ReadinessPart } from '@/domain/readiness';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { spacing, type TintName } from '@/theme';

import { Badge } from '../ui/Badge';
import { IconCircle } from '../ui/IconCircle';
import type { IconName } from '../ui/iconSymbols';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

const PART_APPEARANCES: Record<ReadinessPart, { title: string; icon: IconName; tint: TintName }> = {
  supplies: { title: 'Water and food', icon: 'supplies', tint: 'blue' },
  bags: { title: 'Go-bags', icon: 'bag', tint: 'green' },
  power: { title: 'Backup power', icon: 'power', tint: 'violet' },
  info: { title: 'Key information', icon: 'contactCard', tint: 'teal' },
};

interface ReadinessPartRowProps {
  part: ReadinessPart;
  points: number;
  status: string;
  onPress: () => void;
}

export function ReadinessPartRow({
  part,
  points,
  status,
  onPress,
}: ReadinessPartRowProps): ReactElement {
  const { colors } = useDesignTokens();
  const { title, icon, tint } = PART_APPEARANCES[part];
  const maxPoints = MAX_READINESS_POINTS[part];

  return (
    <ListRow
      title={title}
      badge={<Badge label={`${points} of ${maxPoints} points`} tint={tint} />}
      subtitle={status}
      leading={<IconCircle icon={icon} tint={tint} />}
      hasChevron
      onPress={onPress}
    >
      <View style={styles.bar}>
        <ProgressBar share={points / maxPoints} color={colors.tints[tint].foreground} height={6} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
