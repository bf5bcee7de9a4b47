import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '@/content/categories';
import { TARGET_DAYS } from '@/domain/needs';
import { convertStockToRunway, sumStock } from '@/domain/runway';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useStoreSelector } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { selectDailyNeeds, selectRunway, selectStock } from '@/redux/selectors/supplySelectors';
import { radii, spacing } from '@/theme';
import type { SupplyFields } from '@/types/supplies';

import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';

const MEASURES = [
  { category: 'water', field: 'waterDays' },
  { category: 'food', field: 'foodDays' },
] as const;

/** The days of water and food that the household would have with `additions`. */
export function RunwayPreview({ additions }: { additions: readonly SupplyFields[] }): ReactElement {
  const { colors } = useDesignTokens();
  const { formatDays, formatTenths } = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const stock = useStoreSelector(selectStock);
  const dailyNeeds = useStoreSelector(selectDailyNeeds);
  const currentRunway = useStoreSelector(selectRunway);
  const addedStock = sumStock(additions, useStoreSelector(selectToday));
  const runway = convertStockToRunway(
    { liters: stock.liters + addedStock.liters, kcal: stock.kcal + addedStock.kcal },
    dailyNeeds,
  );

  return (
    <View
      accessible
      aria-live="polite"
      style={[
        styles.panel,
        !isNarrow && styles.columns,
        { backgroundColor: colors.surface, borderColor: colors.inputBorder },
      ]}
    >
      {MEASURES.map(({ category, field }) => {
        const color = colors.tints[CATEGORY_APPEARANCE[category].tint].foreground;
        const gainedDays = runway[field] - currentRunway[field];
        return (
          <View key={category} style={!isNarrow && styles.column}>
            <View style={styles.figures}>
              <Typography variant="label" maxFontSizeMultiplier={1.6}>
                {CATEGORY_LABELS[category]} {formatDays(runway[field])}
              </Typography>
              {gainedDays > 0 && (
                <Typography variant="label" color={color} maxFontSizeMultiplier={1.6}>
                  +{formatTenths(gainedDays)}
                </Typography>
              )}
            </View>
            {!isNarrow && <ProgressBar share={runway[field] / TARGET_DAYS} color={color} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.card, borderWidth: 1 },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
