import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { addCalendarMonths } from '@/domain/calendar';
import { describeForecast, type Forecast } from '@/domain/forecast';
import { LABEL_HEIGHT, layOutForecast, PLOT_HEIGHT } from '@/domain/shopping/forecastLayout';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';

import { Typography } from '../ui/Typography';

const MONTH_OFFSETS = [0, 3, 6, 9, 12];
const TICK_COLUMN_WIDTH = 30;
const SERIES_COLUMN_WIDTH = 38;
/** Keeps the stroke of a line at the top or bottom of the plot from being clipped. */
const PLOT_INSET = LABEL_HEIGHT / 2;

/** Each label has a fixed slot. The text equivalent serves those who need larger text. */
const LABEL_PROPS = { variant: 'tab', allowFontScaling: false, numberOfLines: 1 } as const;
const LINE_PROPS = { fill: 'none', strokeWidth: 2.5, strokeLinejoin: 'round' } as const;

export function ForecastChart({ forecast }: { forecast: Forecast }): ReactElement {
  const { colors } = useDesignTokens();
  const formatter = useFormatter();
  const [plotWidth, setPlotWidth] = useState(0);
  const { ticks, water, food } = layOutForecast(forecast, plotWidth);
  const { blue, amber } = colors.tints;
  const monthSlotWidth = plotWidth / (MONTH_OFFSETS.length - 1);

  return (
    <View accessible role="img" aria-label={describeForecast(forecast, MONTH_OFFSETS, formatter)}>
      <View style={styles.row}>
        <View style={styles.tickColumn}>
          {ticks.map(({ label, y }) => (
            <Typography key={label} {...LABEL_PROPS} isSecondary style={[styles.tick, { top: y }]}>
              {label}
            </Typography>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          <Svg width={plotWidth} height={PLOT_HEIGHT + 2 * PLOT_INSET}>
            <G transform={`translate(0 ${PLOT_INSET})`}>
              <Path d={`${water.path}V${PLOT_HEIGHT}H0Z`} fill={blue.background} />
              {ticks.map(({ label, y }) => (
                <Line key={label} x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.track} />
              ))}
              <Path d={food.path} stroke={amber.foreground} {...LINE_PROPS} />
              <Path d={water.path} stroke={blue.foreground} {...LINE_PROPS} />
              {/* Keeps the food line visible where the water line covers it. */}
              <Path
                d={food.path}
                stroke={amber.foreground}
                fill="none"
                strokeWidth={2}
                strokeDasharray="6 6"
              />
            </G>
          </Svg>
        </View>
        <View style={styles.seriesColumn}>
          <Typography
            {...LABEL_PROPS}
            color={amber.foreground}
            style={[styles.series, { top: food.labelY }]}
          >
            Food
          </Typography>
          <Typography
            {...LABEL_PROPS}
            color={blue.foreground}
            style={[styles.series, { top: water.labelY }]}
          >
            Water
          </Typography>
        </View>
      </View>
      <View style={[styles.row, { marginLeft: TICK_COLUMN_WIDTH - monthSlotWidth / 2 }]}>
        {MONTH_OFFSETS.map((monthOffset) => (
          <Typography
            key={monthOffset}
            {...LABEL_PROPS}
            isSecondary
            isCentered
            style={{ width: monthSlotWidth }}
          >
            {monthOffset === 0
              ? 'Now'
              : formatter.formatShortMonth(addCalendarMonths(forecast.startDate, monthOffset))}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tickColumn: { width: TICK_COLUMN_WIDTH },
  tick: { position: 'absolute', left: -spacing.sm, right: spacing.sm, textAlign: 'right' },
  plot: { flex: 1, marginBottom: spacing.xs },
  seriesColumn: { width: SERIES_COLUMN_WIDTH },
  series: { position: 'absolute', left: spacing.sm, right: -spacing.sm },
});
