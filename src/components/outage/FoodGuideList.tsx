import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOOD_GUIDANCE_CONDITIONS } from '@/content/foodSafety';
import { APPLIANCE_NAMES } from '@/domain/outageText';
import { spacing, type TintName } from '@/theme';
import type { Appliance, FoodAdvice, FoodGuidance } from '@/types/content';

import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';
import { OutageSection } from './OutageSection';

const ADVICE_BADGES: Record<FoodAdvice, { label: string; tint: TintName }> = {
  keep: { label: 'Keep', tint: 'green' },
  discard: { label: 'Discard', tint: 'amber' },
  depends: { label: 'Depends', tint: 'violet' },
};

interface FoodGuideListProps {
  appliance: Appliance;
  rows: readonly FoodGuidance[];
}

export function FoodGuideList({ appliance, rows }: FoodGuideListProps): ReactElement | null {
  if (rows.length === 0) return null;

  return (
    <OutageSection icon={appliance} title={APPLIANCE_NAMES[appliance]}>
      <Typography variant="label">{FOOD_GUIDANCE_CONDITIONS[appliance]}</Typography>
      <View style={styles.list}>
        {rows.map(({ name, advice, detail }) => (
          <Fragment key={name}>
            <Divider />
            <ListRow title={name} subtitle={detail} badge={<Badge {...ADVICE_BADGES[advice]} />} />
          </Fragment>
        ))}
      </View>
    </OutageSection>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.xs, marginBottom: -spacing.md },
});
