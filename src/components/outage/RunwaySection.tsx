import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectPeakLoadHours, selectPowerHours } from '@/redux/selectors/powerSelectors';
import { selectHasStock, selectRunway } from '@/redux/selectors/supplySelectors';
import { spacing } from '@/theme';

import { IconCircle } from '../ui/IconCircle';
import { Typography } from '../ui/Typography';
import { OutageSection } from './OutageSection';

export function RunwaySection(): ReactElement {
  const { formatDays, formatHours } = useFormatter();
  const { waterDays, foodDays } = useStoreSelector(selectRunway);
  const powerHours = useStoreSelector(selectPowerHours);
  const peakLoadHours = useStoreSelector(selectPeakLoadHours);
  const hasStock = useStoreSelector(selectHasStock);
  const powerText = powerHours === null ? 'Not set up' : formatHours(powerHours);

  const figures = [
    { icon: 'water', tint: 'blue', label: 'Water', value: formatDays(waterDays) },
    { icon: 'food', tint: 'amber', label: 'Food', value: formatDays(foodDays) },
    { icon: 'power', tint: 'violet', label: 'Backup power', value: powerText },
  ] as const;

  return (
    <OutageSection icon="supplies" title="What we have">
      {figures.map(({ icon, tint, label, value }) => (
        <View key={label} accessible style={styles.row}>
          <IconCircle icon={icon} tint={tint} />
          <View style={styles.text}>
            <Typography>{label}</Typography>
            <Typography variant="subheading">{value}</Typography>
          </View>
        </View>
      ))}
      {peakLoadHours !== null && formatHours(peakLoadHours) !== powerText && (
        <Typography variant="caption">
          That is an average over the day. With everything on at once, your batteries last{' '}
          {formatHours(peakLoadHours)}.
        </Typography>
      )}
      {!hasStock && (
        <Typography variant="caption">
          Only what you log under Supplies is counted, so you probably have more.
        </Typography>
      )}
    </OutageSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
