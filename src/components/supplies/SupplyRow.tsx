import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { BatchDraft } from '@/domain/supplies/supplyChanges';
import { isMissingFactor, type LineSummary } from '@/domain/supplies/lineSummaries';
import { describeLine } from '@/domain/supplies/supplyText';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { decreaseQuantity, increaseQuantity } from '@/redux/thunks/supplyThunks';
import { spacing } from '@/theme';

import { PillStepper } from '../form/PillStepper';
import { Badge } from '../ui/Badge';
import { CardListCell } from '../ui/CardListCell';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { BatchList } from './BatchList';
import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { ExpiredStockActions } from './ExpiredStockActions';
import { ExpiryBadge } from './ExpiryBadge';

interface SupplyRowProps {
  summary: LineSummary;
  isFirst: boolean;
  isLast: boolean;
  shouldOfferRotation: boolean;
  /** The location filter, which also limits clearing and replacing. */
  storageLocation: string | null;
  onOpenEditor: (subject: BatchDraft) => void;
}

/** Summaries are rebuilt after every write, so they are compared by content. */
function arePropsEqual(previous: SupplyRowProps, next: SupplyRowProps): boolean {
  return (
    shallowEqual({ ...previous, summary: null }, { ...next, summary: null }) &&
    shallowEqual({ ...previous.summary, batches: null }, { ...next.summary, batches: null }) &&
    shallowEqual(previous.summary.batches, next.summary.batches)
  );
}

export const SupplyRow = memo(function SupplyRow({
  summary,
  isFirst,
  isLast,
  shouldOfferRotation,
  storageLocation,
  onOpenEditor,
}: SupplyRowProps): ReactElement {
  const { head, batches, quantity, earliestExpiry, isExpiring, isBelowTarget, targetShare } =
    summary;
  const { colors } = useDesignTokens();
  const formatter = useFormatter();
  const runThunk = useThunkRunner();
  const runUndoableChange = useUndoableChange();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasBatches = batches.length > 1;

  return (
    <CardListCell isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={head.name}
        subtitle={describeLine(summary, formatter)}
        badge={
          <>
            {isExpiring && earliestExpiry && (
              <ExpiryBadge expiresOn={earliestExpiry} isPartial={quantity > 0} />
            )}
            {isMissingFactor(head) && <Badge label="Not counted yet" tint="blue" />}
            {hasBatches && (
              <Icon
                name={isExpanded ? 'chevronUp' : 'chevronDown'}
                color={colors.textSecondary}
                size={18}
              />
            )}
          </>
        }
        aria-expanded={hasBatches ? isExpanded : undefined}
        onPress={() => (hasBatches ? setIsExpanded(!isExpanded) : onOpenEditor(head))}
        isActionWide
        action={
          <PillStepper
            decreaseLabel={`Use some ${head.name}`}
            increaseLabel={`Add more ${head.name}`}
            canDecrease={quantity > 0}
            onDecrease={() => runUndoableChange(decreaseQuantity(head), `Used some “${head.name}”`)}
            onIncrease={() => runThunk(increaseQuantity(head))}
          />
        }
      >
        {isBelowTarget && targetShare !== null && (
          <View style={styles.progress}>
            <ProgressBar
              share={targetShare}
              height={4}
              color={colors.tints[CATEGORY_APPEARANCE[head.category].tint].foreground}
            />
          </View>
        )}
      </ListRow>
      {shouldOfferRotation && (
        <ExpiredStockActions name={head.name} batches={batches} storageLocation={storageLocation} />
      )}
      {hasBatches && isExpanded && <BatchList line={summary} onOpenEditor={onOpenEditor} />}
    </CardListCell>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs + 2, marginRight: spacing.sm },
});
