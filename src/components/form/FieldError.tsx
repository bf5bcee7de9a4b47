import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';

import { Typography } from '../ui/Typography';

export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  const { colors } = useDesignTokens();

  useEffect(() => {
    // aria-live works only on Android.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Typography role="alert" aria-live="polite" variant="caption" color={colors.danger}>
      {message}
    </Typography>
  );
}
