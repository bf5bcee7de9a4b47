import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { DetailScreen } from '@/components/layout/DetailScreen';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { ShoppingListHeader } from '@/components/shopping/ShoppingListHeader';
import { ShoppingRow } from '@/components/shopping/ShoppingRow';
import { ReplacementDateSheet } from '@/components/supplies/ReplacementDateSheet';
import { CardListCell } from '@/components/ui/CardListCell';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Typography } from '@/components/ui/Typography';
import type { Purchase } from '@/domain/shopping/shoppingList';
import {
  describePurchase,
  describeReplacement,
  formatShoppingList,
} from '@/domain/shopping/shoppingText';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { selectGoalDays, selectShoppingList } from '@/redux/selectors/shoppingSelectors';
import { logPurchase } from '@/redux/thunks/shoppingThunks';
import { replaceBatches } from '@/redux/thunks/supplyThunks';
import { showErrorToast } from '@/services/toasts';
import { spacing } from '@/theme';
import type { SupplyItem } from '@/types/supplies';

/** In screen heights. The default of 21 mounts hundreds of rows of a long list. */
const WINDOW_SIZE = 5;
const SHARE_FAILED_MESSAGE = 'The list could not be shared. Please try again.';

export function ShoppingListScreen(): ReactElement {
  const { haptics, sharing } = useServices();
  const formatter = useFormatter();
  const runUndoableChange = useUndoableChange();
  const runOnce = useDoubleTapGuard();
  const list = useStoreSelector(selectShoppingList);
  const goalDays = useStoreSelector(selectGoalDays);
  const today = useStoreSelector(selectToday);
  const [replacedBatch, setReplacedBatch] = useState<SupplyItem | null>(null);

  const hasFoodPurchases = list.purchases.some(({ reason }) => reason === 'food');
  const sections = [
    { key: 'purchases', data: list.purchases },
    { key: 'replacements', data: list.replacements },
  ].filter(({ data }) => data.length > 0);

  function completePurchase({ lineKey, fields }: Purchase): void {
    const amount = formatter.formatQuantity(fields.quantity, fields.unit);
    haptics.playSelection();
    runUndoableChange(logPurchase(lineKey), `${fields.name}: added ${amount}`);
  }

  function shareList(): void {
    sharing
      .shareText(formatShoppingList(list, goalDays, today, formatter))
      .catch((error) => showErrorToast(error, SHARE_FAILED_MESSAGE));
  }

  return (
    <DetailScreen
      title="Shopping list"
      isScrollable={false}
      action={
        sections.length > 0 && (
          <IconButton icon="share" label="Share the list" onPress={() => runOnce(shareList)} />
        )
      }
    >
      <SectionList<Purchase | SupplyItem>
        sections={sections}
        keyExtractor={(row) => ('lineKey' in row ? row.lineKey : String(row.id))}
        initialNumToRender={20}
        windowSize={WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={<ShoppingListHeader hasPurchases={list.purchases.length > 0} />}
        renderSectionHeader={({ section }) =>
          section.key === 'replacements' ? (
            <View style={styles.sectionHeader}>
              <SectionHeading title="Use up and replace" />
            </View>
          ) : null
        }
        renderSectionFooter={({ section }) =>
          section.key === 'purchases' && hasFoodPurchases ? (
            <Typography variant="caption" style={styles.footnote}>
              The foods are suggestions. Buy what your household can eat: any food you log counts.
            </Typography>
          ) : null
        }
        renderItem={({ item: row, index, section }) => (
          <CardListCell isFirst={index === 0} isLast={index === section.data.length - 1}>
            {'lineKey' in row ? (
              <ShoppingRow
                supply={row.fields}
                detail={describePurchase(row, formatter)}
                onComplete={() => runOnce(() => completePurchase(row))}
              />
            ) : (
              <ShoppingRow
                supply={row}
                detail={describeReplacement(row, today, formatter)}
                onComplete={() => runOnce(() => setReplacedBatch(row))}
              />
            )}
          </CardListCell>
        )}
      />
      {replacedBatch && (
        <ReplacementDateSheet
          name={replacedBatch.name}
          onSelect={(expiresOn) =>
            runUndoableChange(replaceBatches([replacedBatch.id], expiresOn), 'Replaced')
          }
          onClose={() => setReplacedBatch(null)}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.md },
  footnote: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
