import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useEasedValue } from '@/hooks/useEasedValue';
import { radii } from '@/theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The drawing of a switch. The pressable around it has the role and the state. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useDesignTokens();
  const offset = useEasedValue(isOn ? THUMB_TRAVEL : 0, 160);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlOutline }]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, offsetStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
