import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectOpenOutage } from '@/redux/selectors/outageSelectors';
import { startOutage } from '@/redux/thunks/outageThunks';
import { darkTokens, fixedColors, spacing } from '@/theme';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import { FridgeTimeCaption } from './FridgeTimeCaption';

/** Starts an outage, or resumes the open one. */
export function OutageButton(): ReactElement {
  const navigation = useNavigation();
  const runThunk = useThunkRunner();
  const outage = useStoreSelector(selectOpenOutage);

  async function openOutageMode(): Promise<void> {
    // Navigates after a failed write too: the lights and the call list need no stored outage.
    if (!outage) await runThunk(startOutage());
    navigation.navigate('OutageMode');
  }

  return (
    <Card onPress={openOutageMode} style={[styles.card, outage && styles.activeCard]}>
      <Icon name="flashlight" color={fixedColors.amber} size={28} />
      <View style={styles.text}>
        <Typography variant="subheading" color={fixedColors.white}>
          {outage ? 'Outage Mode is on' : 'Outage Mode'}
        </Typography>
        {outage ? (
          <FridgeTimeCaption outage={outage} />
        ) : (
          <Typography variant="caption" color={fixedColors.onHeroSecondary}>
            Food timers, light and your plan
          </Typography>
        )}
      </View>
      <Icon name="chevronRight" color={fixedColors.white} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingVertical: spacing.md,
    borderColor: darkTokens.colors.track,
    backgroundColor: fixedColors.night,
  },
  activeCard: { borderColor: fixedColors.amber },
  text: { flex: 1 },
});
