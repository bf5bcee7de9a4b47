import { memo, startTransition, useOptimistic, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectBagItem } from '@/redux/selectors/bagSelectors';
import { updateBagItems } from '@/redux/thunks/bagThunks';
import { spacing } from '@/theme';
import type { BagItem } from '@/types/bags';

import { CheckMark } from '../ui/CheckMark';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { useStartDrag } from './ReorderableCardList';

interface BagItemRowProps {
  itemId: number;
  onOpenMenu: (item: BagItem) => void;
}

/** Subscribes to its own item, so that a change to one item renders no other row. */
export const BagItemRow = memo(function BagItemRow({
  itemId,
  onOpenMenu,
}: BagItemRowProps): ReactElement | null {
  const { colors, controlHeight } = useDesignTokens();
  const { formatNumber } = useFormatter();
  const { haptics } = useServices();
  const runThunk = useThunkRunner();
  const isNarrow = useIsNarrowLayout();
  const startDrag = useStartDrag();
  const item = useStoreSelector((state) => selectBagItem(state, itemId));
  // Shows the new state before the write commits, and the stored state again if it fails.
  const [isPacked, setIsPacked] = useOptimistic(item?.packed ?? false);
  if (!item) return null;

  function togglePacked(): void {
    haptics.playSelection();
    startTransition(async () => {
      setIsPacked(!isPacked);
      await runThunk(updateBagItems([itemId], { packed: !isPacked }));
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isPacked}
        onPress={togglePacked}
        onLongPress={startDrag}
        style={[styles.checkbox, { minHeight: controlHeight }]}
      >
        <CheckMark isChecked={isPacked} color={colors.tints.green.foreground} />
        <View style={[styles.text, !isNarrow && styles.inlineText]}>
          <Typography
            variant="bodyStrong"
            isSecondary={isPacked}
            style={!isNarrow && styles.inlineName}
          >
            {item.name}
          </Typography>
          {item.qty !== 1 && (
            <Typography variant="caption">×&nbsp;{formatNumber(item.qty)}</Typography>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="moreVertical"
        label={`Options for ${item.name}`}
        color={colors.textSecondary}
        onPress={() => onOpenMenu(item)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  inlineText: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineName: { flex: 1 },
});
