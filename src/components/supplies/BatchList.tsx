import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getExpiryNoticeEnd } from '@/domain/expiry';
import type { BatchDraft } from '@/domain/supplies/supplyChanges';
import { createBatchFields, sortByExpiry, type SupplyLine } from '@/domain/supplies/lines';
import { describeBatch } from '@/domain/supplies/supplyText';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { radii, spacing } from '@/theme';

import { ListRow } from '../ui/ListRow';
import { TextLink } from '../ui/TextLink';
import { ExpiryBadge } from './ExpiryBadge';

/** The batches are inside one row of the virtualized list, so they mount a page at a time. */
const PAGE_SIZE = 20;

interface BatchListProps {
  line: SupplyLine;
  onOpenEditor: (subject: BatchDraft) => void;
}

export function BatchList({ line, onOpenEditor }: BatchListProps): ReactElement {
  const { colors } = useDesignTokens();
  const formatter = useFormatter();
  const noticeEnd = getExpiryNoticeEnd(useStoreSelector(selectToday));
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  return (
    <View style={[styles.list, { backgroundColor: colors.background }]}>
      {sortByExpiry(line.batches)
        .slice(0, shownCount)
        .map((batch) => (
          <ListRow
            key={batch.id}
            title={formatter.formatQuantity(batch.quantity, batch.unit)}
            subtitle={describeBatch(batch, formatter)}
            badge={
              batch.quantity > 0 &&
              batch.expiresOn !== null &&
              batch.expiresOn <= noticeEnd && <ExpiryBadge expiresOn={batch.expiresOn} />
            }
            hasChevron
            onPress={() => onOpenEditor(batch)}
          />
        ))}
      {line.batches.length > shownCount && (
        <TextLink
          icon="chevronDown"
          label="Show more batches"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      <TextLink
        icon="add"
        label="Add a batch"
        onPress={() => onOpenEditor(createBatchFields(line.head, 0))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.control },
});
