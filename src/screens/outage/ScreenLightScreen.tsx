import { useIsFocused, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from '@/components/ui/Typography';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useBrightnessOverride } from '@/hooks/useBrightnessOverride';
import { useTapToClose } from '@/hooks/useTapToClose';
import { hideToast } from '@/services/toasts';
import { fixedColors, outageTokens, spacing } from '@/theme';
import type { RouteParamList } from '@/types/navigation';

const LIGHTS = {
  flashlight: { color: fixedColors.white, level: 1, closeLabel: 'Turn off the flashlight' },
  nightLight: { color: fixedColors.nightLight, level: 0.2, closeLabel: 'Turn off the night light' },
};

export function ScreenLightScreen(): ReactElement {
  const navigation = useNavigation();
  const { mode } = useRoute<RouteProp<RouteParamList, 'ScreenLight'>>().params;
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { color, level, closeLabel } = LIGHTS[mode];
  const { isClosing, requestClose } = useTapToClose();
  const backgroundColor = isClosing ? outageTokens.colors.background : color;

  useEffect(hideToast, []);
  useBrightnessOverride(level);
  useBackHandler(navigation.goBack, isFocused);

  // Touchable is avoided, because its pressed state would dim the light.
  return (
    <Pressable
      role="button"
      aria-label={closeLabel}
      onPress={requestClose}
      onAccessibilityEscape={navigation.goBack}
      style={[styles.light, { backgroundColor, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar hidden />}
      {mode === 'nightLight' && !isClosing && (
        <Typography
          variant="subheading"
          color={fixedColors.onNightLight}
          isCentered
          style={styles.hint}
        >
          Tap anywhere to turn off
        </Typography>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  light: { flex: 1, justifyContent: 'flex-end' },
  hint: { padding: spacing.xxxl },
});
