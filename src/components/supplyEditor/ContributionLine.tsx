import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ZodType } from 'zod';

import { describeContribution } from '@/domain/supplies/contribution';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/recordSelectors';
import { selectDailyNeeds, selectStock } from '@/redux/selectors/supplySelectors';
import { radii, spacing } from '@/theme';
import type { SupplyInput, SupplyItem } from '@/types/supplies';

import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import type { SupplyForm } from './supplyForm';

/** Valid values for the fields that do not affect the line, so that it shows before they are done. */
const IGNORED_FIELDS = { name: '-', targetQty: '', storageLocation: '', note: '' };

interface ContributionLineProps {
  form: SupplyForm;
  schema: ZodType<SupplyInput>;
  lineBatches: readonly SupplyItem[];
  editedId: number | undefined;
  /** A pinned line limits its text size, to leave room for the fields. */
  isPinned: boolean;
}

export function ContributionLine({
  form,
  schema,
  lineBatches,
  editedId,
  isPinned,
}: ContributionLineProps): ReactElement | null {
  const { foreground, background } = useDesignTokens().colors.tints.blue;
  const formatter = useFormatter();
  const today = useStoreSelector(selectToday);
  const stock = useStoreSelector(selectStock);
  const dailyNeeds = useStoreSelector(selectDailyNeeds);

  const { data: input } = schema.safeParse({
    ...useWatch({ control: form.control }),
    ...IGNORED_FIELDS,
  });
  const contribution =
    input &&
    describeContribution(input, { stock, dailyNeeds, lineBatches, editedId, today, formatter });
  if (!contribution) return null;

  return (
    <View style={[styles.line, { backgroundColor: background }]}>
      <Icon name={contribution.isCounted ? 'trendUp' : 'info'} color={foreground} size={20} />
      <Typography
        variant="bodyStrong"
        color={foreground}
        {...(isPinned && { maxFontSizeMultiplier: 1.2 })}
        style={styles.text}
      >
        {contribution.text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
