import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { spacing } from '@/theme';

import { TextLink, type TextLinkProps } from './TextLink';
import { Typography } from './Typography';

interface SectionHeadingProps {
  title: string;
  link?: TextLinkProps;
}

export function SectionHeading({ title, link }: SectionHeadingProps): ReactElement {
  const { colors, touchSize } = useDesignTokens();

  return (
    <View style={[styles.row, { minHeight: touchSize }]}>
      <Typography role="heading" variant="subheading" color={colors.primary} style={styles.title}>
        {title}
      </Typography>
      {link && <TextLink {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the link's touch area without adding to the gap between cards.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  title: { flex: 1 },
});
