import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useAndroidKeyboardHeight } from '@/hooks/useAndroidKeyboardHeight';
import { DesignTokensContext, useDesignTokens } from '@/hooks/useDesignTokens';
import { useStoreSelector } from '@/hooks/useStore';
import { selectOpenOutage } from '@/redux/selectors/outageSelectors';
import type { ToastAction } from '@/services/toasts';
import { darkTokens, fixedColors, outageTokens, radii, shadows, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

/** Clears the tab bar and a pinned button. */
const BOTTOM_CLEARANCE = 84;

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ type, text1 = '', props: { action }, hide }: ToastParams): ReactElement {
  const { touchSize } = useDesignTokens();
  const isError = type === 'error';

  useEffect(() => AccessibilityInfo.announceForAccessibility(text1), [text1]);

  return (
    <View style={styles.card}>
      <Icon
        name={isError ? 'info' : 'checkCircle'}
        color={isError ? fixedColors.amber : darkTokens.colors.tints.green.foreground}
      />
      <Typography color={fixedColors.white} maxFontSizeMultiplier={1.5} style={styles.message}>
        {text1}
      </Typography>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={[styles.action, { minHeight: touchSize, minWidth: touchSize }]}
        >
          <Typography variant="button" color={fixedColors.water}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where screen readers would still find it.
const renderToast = (params: ToastParams): ReactElement | null =>
  params.isVisible ? <ToastCard {...params} /> : null;

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library moves a toast above the keyboard only on iOS.
  const clearance = Math.max(BOTTOM_CLEARANCE, useAndroidKeyboardHeight() + spacing.sm);
  const isOutageOpen = useStoreSelector((state) => selectOpenOutage(state) !== undefined);

  return (
    <DesignTokensContext value={isOutageOpen ? outageTokens : darkTokens}>
      <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + clearance} />
    </DesignTokensContext>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: darkTokens.colors.track,
    backgroundColor: fixedColors.night,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center' },
});
