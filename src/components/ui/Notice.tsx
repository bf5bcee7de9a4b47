import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing, type TintName } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './iconSymbols';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface NoticeProps {
  icon?: IconName;
  tint?: TintName;
  title?: string;
  message?: string;
  /** Makes the whole notice a button, which must then contain no other control. */
  onPress?: () => void;
  children?: ReactNode;
}

/** A tinted panel for a tip, an explanation or a status. */
export function Notice({
  icon = 'idea',
  tint = 'primary',
  title,
  message,
  onPress,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useDesignTokens();
  const { foreground, background } = colors.tints[tint];
  const panelStyle = [styles.panel, { backgroundColor: background }];

  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        {title && (
          <Typography variant="bodyStrong" color={foreground}>
            {title}
          </Typography>
        )}
        {message && (
          <Typography variant="caption" color={colors.text} style={styles.message}>
            {message}
          </Typography>
        )}
        {children}
      </View>
    </>
  );

  if (!onPress) return <View style={panelStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={panelStyle}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevronRight" color={foreground} size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  message: { paddingVertical: 2 },
  chevron: { alignSelf: 'center' },
});
