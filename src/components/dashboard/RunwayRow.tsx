import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '@/content/categories';
import { useFormatter } from '@/hooks/useFormatter';
import { fixedColors, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';
import { DaySegments } from './DaySegments';

/** Keeps the Outage Mode button on screen at the largest text size. */
export const HERO_MAX_FONT_SCALE = 1.4;

interface RunwayRowProps {
  category: 'water' | 'food';
  days: number;
  color: string;
  onAdd: () => void;
}

export function RunwayRow({ category, days, color, onAdd }: RunwayRowProps): ReactElement {
  const daysText = useFormatter().formatDays(days);
  const label = CATEGORY_LABELS[category];
  const textProps = {
    variant: 'bodyStrong',
    color: fixedColors.white,
    maxFontSizeMultiplier: HERO_MAX_FONT_SCALE,
  } as const;

  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={`${label}: ${daysText}`} style={styles.chart}>
        <View style={styles.labels}>
          <Icon name={category} color={color} size={18} />
          <Typography {...textProps}>{label}</Typography>
          <Typography {...textProps} style={styles.days}>
            {daysText}
          </Typography>
        </View>
        <DaySegments id={category} days={days} color={color} />
      </View>
      <IconButton
        icon="add"
        label={`Add ${category}`}
        color={fixedColors.white}
        backgroundColor={fixedColors.heroTrack}
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.xs,
    marginVertical: 1,
  },
  chart: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  days: { flex: 1, textAlign: 'right' },
});
