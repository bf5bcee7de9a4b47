import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFirstDrop, isForecastEmpty } from '@/domain/forecast';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectForecast } from '@/redux/selectors/shoppingSelectors';
import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';
import { ForecastChart } from './ForecastChart';

export function ForecastCard(): ReactElement {
  const formatter = useFormatter();
  const forecast = useStoreSelector(selectForecast);

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Typography role="heading" variant="subheading">
          If you add nothing
        </Typography>
        <Typography variant="caption">{describeFirstDrop(forecast, formatter)}</Typography>
      </View>
      {!isForecastEmpty(forecast) && <ForecastChart forecast={forecast} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  text: { gap: 2 },
});
