import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useStoreSelector } from '@/hooks/useStore';
import { selectBagProgress } from '@/redux/selectors/bagSelectors';
import { spacing } from '@/theme';
import type { GoBag } from '@/types/bags';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';
import { BAG_APPEARANCES, describeProgress } from './bagAppearance';

interface BagCardProps {
  bag: GoBag;
  onPress: () => void;
}

export function BagCard({ bag, onPress }: BagCardProps): ReactElement {
  const { colors } = useDesignTokens();
  const { formatPercent } = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const progress = useStoreSelector((state) => selectBagProgress(state, bag.id));
  const percent = <Typography variant="subheading">{formatPercent(progress.share)}</Typography>;

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        title={bag.name}
        subtitle={describeProgress(progress)}
        leading={<IconCircle {...BAG_APPEARANCES[bag.template]} size={48} />}
        trailing={!isNarrow && percent}
        hasChevron
      >
        {isNarrow && percent}
      </ListRow>
      <ProgressBar share={progress.share} color={colors.tints.green.foreground} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
