import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { ProgressRing } from '../ui/ProgressRing';
import { Typography } from '../ui/Typography';

function getScoreTitle(score: number): string {
  if (score < 25) return 'Every step counts';
  if (score < 50) return 'A good start';
  if (score < 75) return 'Well on your way';
  return 'Well prepared';
}

export function ScoreCard({ score }: { score: number }): ReactElement {
  return (
    <Card style={styles.card}>
      <View role="img" accessible aria-label={`Score ${score} out of 100`}>
        <ProgressRing share={score / 100} label={String(score)} size={124} />
      </View>
      <View>
        <Typography variant="subheading" isCentered>
          {getScoreTitle(score)}
        </Typography>
        <Typography variant="caption" isCentered>
          Four parts add up to a score out of 100.
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
});
