import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLimitingSupply } from '@/domain/supplies/supplyText';
import { useFormatter } from '@/hooks/useFormatter';
import { useNavigateTo } from '@/hooks/useNavigateTo';
import { useStoreSelector } from '@/hooks/useStore';
import {
  selectHasStock,
  selectLimitingSupply,
  selectRunway,
} from '@/redux/selectors/supplySelectors';
import { fixedColors, fontFamilies, spacing } from '@/theme';

import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';
import { HERO_MAX_FONT_SCALE, RunwayRow } from './RunwayRow';

interface RunwayHeroProps {
  onAddWater: () => void;
  onAddFood: () => void;
}

export function RunwayHero({ onAddWater, onAddFood }: RunwayHeroProps): ReactElement {
  const navigateTo = useNavigateTo();
  const formatter = useFormatter();
  const runway = useStoreSelector(selectRunway);
  const hasStock = useStoreSelector(selectHasStock);
  const limitingSupply = useStoreSelector(selectLimitingSupply);
  const secondaryText = {
    color: fixedColors.onHeroSecondary,
    maxFontSizeMultiplier: HERO_MAX_FONT_SCALE,
  };

  return (
    <View style={styles.hero}>
      <View style={styles.topRow}>
        <Typography role="heading" variant="bodyStrong" {...secondaryText} style={styles.heading}>
          Your household could last
        </Typography>
        <IconButton
          icon="settings"
          label="Settings"
          color={fixedColors.white}
          onPress={() => navigateTo({ name: 'Settings' })}
        />
      </View>
      <View
        accessible
        role="group"
        aria-label={`Runway: ${formatter.formatDays(runway.overallDays)}`}
        style={styles.figure}
      >
        <Typography variant="display" color={fixedColors.white} style={styles.number}>
          {formatter.formatTenths(runway.overallDays)}
        </Typography>
        <Typography variant="heading" color={fixedColors.white} style={styles.unit}>
          days
        </Typography>
      </View>
      <Typography {...secondaryText} numberOfLines={3} style={styles.limitingSupply}>
        {hasStock
          ? describeLimitingSupply(limitingSupply, formatter)
          : 'Log what you already have to see your days'}
      </Typography>
      <RunwayRow
        category="water"
        days={runway.waterDays}
        color={fixedColors.water}
        onAdd={onAddWater}
      />
      <RunwayRow
        category="food"
        days={runway.foodDays}
        color={fixedColors.amber}
        onAdd={onAddFood}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.md },
  topRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  heading: { flex: 1 },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignSelf: 'flex-start',
    columnGap: spacing.md,
    maxWidth: '100%',
    marginTop: -spacing.md,
  },
  number: { flexShrink: 1 },
  unit: { fontFamily: fontFamilies.medium },
  limitingSupply: { marginBottom: spacing.xs },
});
