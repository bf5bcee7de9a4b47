import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '@/content/categories';
import { useStoreSelector } from '@/hooks/useStore';
import { selectCategoryTotals } from '@/redux/selectors/supplyListSelectors';
import { spacing } from '@/theme';
import type { SupplyCategory } from '@/types/supplies';

import { IconCircle } from '../ui/IconCircle';
import { Typography } from '../ui/Typography';
import { CATEGORY_APPEARANCE } from './categoryAppearance';

export const CategoryHeader = memo(function CategoryHeader({
  category,
}: {
  category: SupplyCategory;
}): ReactElement {
  const total = useStoreSelector((state) => selectCategoryTotals(state).get(category));

  return (
    <View style={styles.header}>
      <IconCircle {...CATEGORY_APPEARANCE[category]} size={28} />
      <Typography role="heading" variant="subheading" style={styles.title}>
        {CATEGORY_LABELS[category]}
      </Typography>
      <Typography variant="label" isSecondary style={styles.total}>
        {total}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flexGrow: 1 },
  total: { flexShrink: 1 },
});
