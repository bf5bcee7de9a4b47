import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  titleColor?: string;
  subtitle?: string;
  /** A decoration before the text, omitted when large text needs the width. */
  leading?: ReactNode;
  /** Shown beside the title. */
  badge?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  /** Shown after the text, inside the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  /** Moves `action` below the text when large text needs the width. */
  isActionWide?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  children,
  trailing,
  hasChevron = false,
  action,
  isActionWide = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors, controlHeight } = useDesignTokens();
  const isNarrow = useIsNarrowLayout();
  const isStacked = isNarrow && isActionWide;
  const bodyStyle = [
    styles.body,
    { minHeight: controlHeight },
    isStacked ? styles.stackedBody : styles.inlineBody,
  ];

  const body = (
    <>
      {!isNarrow && leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Typography variant="bodyStrong" color={titleColor} style={styles.title}>
            {title}
          </Typography>
          {badge}
        </View>
        {subtitle ? <Typography variant="caption">{subtitle}</Typography> : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevronRight" color={colors.textSecondary} size={20} />}
    </>
  );

  return (
    <View style={isStacked ? styles.stackedRow : styles.inlineRow}>
      {onPress ? (
        <Touchable onPress={onPress} style={bodyStyle} {...accessibilityProps}>
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedRow: { alignItems: 'flex-start', paddingBottom: spacing.sm },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  inlineBody: { flex: 1 },
  stackedBody: { alignSelf: 'stretch', paddingBottom: spacing.xs },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
});
