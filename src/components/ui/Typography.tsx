import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { MAX_FONT_SCALES, type TextVariant } from '@/theme';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the secondary text color for `caption`, and to the text color otherwise. */
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color,
  isSecondary = variant === 'caption',
  isCentered = false,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors, textStyles } = useDesignTokens();
  const textColor = color ?? (isSecondary ? colors.textSecondary : colors.text);
  const { fontScale } = useWindowDimensions();
  const isCappedOnAndroid =
    Platform.OS === 'android' && fontScale > (maxFontSizeMultiplier ?? Infinity);

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        textStyles[variant],
        { color: textColor },
        isCentered && styles.centered,
        style,
        isCappedOnAndroid && styles.naturalLineHeight,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight.
  naturalLineHeight: { lineHeight: undefined },
});
