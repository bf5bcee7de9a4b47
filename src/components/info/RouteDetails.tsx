import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { splitRouteSteps } from '@/domain/routeSteps';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';
import type { EvacuationRoute } from '@/types/info';

import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

/** The steps and the meeting point of `route`. The caller shows its name and the surface. */
export function RouteDetails({ route }: { route: EvacuationRoute }): ReactElement {
  const { colors, textStyles } = useDesignTokens();
  const stepNumberWidth = 1.5 * textStyles.body.fontSize * useWindowDimensions().fontScale;
  const { primary, teal } = colors.tints;
  const steps = splitRouteSteps(route.steps);

  if (steps.length === 0 && !route.meetingPoint) {
    return <Typography isSecondary>No steps or meeting point yet.</Typography>;
  }

  return (
    <View style={styles.details}>
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <View
            style={[
              styles.stepNumber,
              { minWidth: stepNumberWidth, backgroundColor: primary.background },
            ]}
          >
            <Typography variant="label" color={primary.foreground} isCentered>
              {index + 1}
            </Typography>
          </View>
          <Typography style={styles.text}>{step}</Typography>
        </View>
      ))}
      {route.meetingPoint ? (
        <View accessible style={[styles.meetingPoint, { backgroundColor: teal.background }]}>
          <Icon name="flag" color={teal.foreground} />
          <View style={styles.text}>
            <Typography variant="label" color={teal.foreground}>
              Meeting point
            </Typography>
            <Typography variant="bodyStrong">{route.meetingPoint}</Typography>
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: { paddingHorizontal: spacing.xs, paddingVertical: 2, borderRadius: radii.pill },
  text: { flex: 1 },
  meetingPoint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
});
