import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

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
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors, textStyles } = useDesignTokens();
  const textColor = color ?? (isSecondary ? colors.textSecondary : colors.text);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyles[variant], { color: textColor }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
