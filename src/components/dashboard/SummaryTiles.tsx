import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useNavigateTo } from '@/hooks/useNavigateTo';
import { useStoreSelector } from '@/hooks/useStore';
import { selectPowerHours } from '@/redux/selectors/powerSelectors';
import { selectReadinessScore } from '@/redux/selectors/readinessSelectors';
import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ProgressRing } from '../ui/ProgressRing';
import { Typography } from '../ui/Typography';

/** Below this width at normal text size, a tile takes a whole row. */
const MIN_TILE_WIDTH = 164;

interface TileProps {
  graphic: ReactNode;
  title: string;
  caption: string;
  accessibilityLabel: string;
  onPress: () => void;
}

function Tile({ graphic, title, caption, ...cardProps }: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Card {...cardProps} style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      {graphic}
      <View style={styles.text}>
        <Typography variant="subheading">{title}</Typography>
        <Typography variant="caption">{caption}</Typography>
      </View>
    </Card>
  );
}

/** The readiness score and the power runway. */
export function SummaryTiles(): ReactElement {
  const navigateTo = useNavigateTo();
  const formatter = useFormatter();
  const score = useStoreSelector(selectReadinessScore);
  const powerHours = useStoreSelector(selectPowerHours);
  const powerText =
    powerHours === null
      ? { title: 'Power', caption: 'Add an essential load' }
      : { title: formatter.formatHours(powerHours), caption: 'Backup power' };

  return (
    <View style={styles.row}>
      <Tile
        graphic={<ProgressRing share={score / 100} label={String(score)} size={54} />}
        title="Readiness"
        caption="out of 100"
        accessibilityLabel={`Readiness ${score} out of 100`}
        onPress={() => navigateTo({ name: 'Readiness' })}
      />
      <Tile
        graphic={<IconCircle icon="power" tint="violet" />}
        {...powerText}
        accessibilityLabel={`${powerText.title}, ${powerText.caption}`}
        onPress={() => navigateTo({ name: 'Power' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 84,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
