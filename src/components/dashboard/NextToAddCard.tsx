import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSuggestion } from '@/domain/supplies/supplyText';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useStoreSelector } from '@/hooks/useStore';
import { selectSuggestedSupply } from '@/redux/selectors/supplySelectors';
import { spacing } from '@/theme';
import type { SupplyFields } from '@/types/supplies';

import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconCircle } from '../ui/IconCircle';
import { Typography } from '../ui/Typography';

const TARGETS_MET_TEXT = {
  title: 'All targets are met',
  detail: 'Use the oldest first, and replace as you go',
};
const TARGETS_MET_APPEARANCE = { icon: 'check', tint: 'green' } as const;

export function NextToAddCard({ onAdd }: { onAdd: (fields: SupplyFields) => void }): ReactElement {
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const suggestion = useStoreSelector(selectSuggestedSupply);
  const { title, detail } = suggestion
    ? describeSuggestion(suggestion, formatter)
    : TARGETS_MET_TEXT;
  const appearance = suggestion
    ? CATEGORY_APPEARANCE[suggestion.fields.category]
    : TARGETS_MET_APPEARANCE;

  return (
    <Card style={isNarrow ? styles.stacked : styles.row}>
      {!isNarrow && <IconCircle {...appearance} />}
      <View style={!isNarrow && styles.text}>
        <Typography variant="label" isSecondary>
          Next to add
        </Typography>
        <Typography variant="subheading">{title}</Typography>
        <Typography variant="caption">{detail}</Typography>
      </View>
      {suggestion && (
        <Chip
          label="Add"
          accessibilityLabel={`Add ${title}`}
          emphasis="filled"
          onPress={() => onAdd(suggestion.fields)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  stacked: { gap: spacing.xs },
  text: { flex: 1 },
});
