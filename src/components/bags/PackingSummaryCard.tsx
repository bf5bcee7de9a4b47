import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PackingProgress } from '@/domain/bags';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectBagProgress } from '@/redux/selectors/bagSelectors';
import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { ProgressRing } from '../ui/ProgressRing';
import { Typography } from '../ui/Typography';
import { describeProgress } from './bagAppearance';

function getProgressMessage({ share }: PackingProgress): string {
  if (share === 0) return 'Check off each item as it goes in the bag.';
  if (share < 0.5) return 'A good start. Each item adds to your readiness.';
  if (share === 0.5) return 'Halfway there. Each item adds to your readiness.';
  if (share < 1) return 'Over halfway. Each item adds to your readiness.';
  return 'Ready to go. Recheck twice a year.';
}

export function PackingSummaryCard({ bagId }: { bagId: number }): ReactElement {
  const { colors } = useDesignTokens();
  const { formatPercent } = useFormatter();
  const progress = useStoreSelector((state) => selectBagProgress(state, bagId));

  return (
    <Card style={styles.card}>
      <ProgressRing
        share={progress.share}
        label={formatPercent(progress.share)}
        size={76}
        color={colors.tints.green.foreground}
      />
      <View style={styles.text}>
        <Typography variant="subheading">{describeProgress(progress)}</Typography>
        <Typography variant="caption">{getProgressMessage(progress)}</Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.md },
  text: { flex: 1 },
});
