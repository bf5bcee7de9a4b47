import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCatalogFields } from '@/domain/supplies/catalogItems';
import { describeCatalogEntry } from '@/domain/supplies/catalogText';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { radii, spacing } from '@/theme';
import type { CatalogEntry } from '@/types/content';

import { PillStepper } from '../form/PillStepper';
import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import { Badge } from '../ui/Badge';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

interface CatalogRowProps {
  entry: CatalogEntry;
  quantity: number;
  onAddPackages: (entry: CatalogEntry, packageCount: number) => void;
  onEditQuantity: (entry: CatalogEntry) => void;
}

/** The quantity replaces the icon, so that the row keeps its height and + stays under the finger. */
export const CatalogRow = memo(function CatalogRow({
  entry,
  quantity,
  onAddPackages,
  onEditQuantity,
}: CatalogRowProps): ReactElement {
  const { colors } = useDesignTokens();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const { unit } = createCatalogFields(entry, quantity, formatter.unitSystem);
  const description = describeCatalogEntry(entry, formatter);
  const amount = formatter.formatQuantity(quantity, unit);
  const isSelected = quantity > 0;

  return (
    <ListRow
      title={entry.name}
      subtitle={description}
      aria-label={[entry.name, description, `${amount} selected`].filter(Boolean).join(', ')}
      leading={
        isSelected ? (
          <View style={[styles.count, { backgroundColor: colors.primary }]}>
            <Typography variant="bodyStrong" color={colors.onPrimary}>
              {formatter.formatNumber(quantity)}
            </Typography>
          </View>
        ) : (
          <IconCircle {...CATEGORY_APPEARANCE[entry.category]} />
        )
      }
      badge={isNarrow && isSelected && <Badge label={amount} tint="blue" />}
      onPress={() => onEditQuantity(entry)}
      action={
        <PillStepper
          decreaseLabel={`Remove ${entry.name}`}
          increaseLabel={`Add ${entry.name}`}
          canDecrease={isSelected}
          onDecrease={() => onAddPackages(entry, -1)}
          onIncrease={() => onAddPackages(entry, 1)}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  count: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
