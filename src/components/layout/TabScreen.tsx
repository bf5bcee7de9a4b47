import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Typography } from '../ui/Typography';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface TabScreenProps extends Omit<ScreenFrameProps, 'header' | 'hasTabBar'> {
  title: string;
  /** Icon buttons at the end of the title row. */
  actions?: ReactNode;
}

/** A screen with a large title, shown above the tab bar. */
export function TabScreen({ title, actions, ...frameProps }: TabScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...frameProps}
      hasTabBar
      header={
        <View style={styles.header}>
          <Typography role="heading" variant="title" style={styles.title}>
            {title}
          </Typography>
          {actions}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    marginTop: spacing.xs,
  },
  title: { flex: 1 },
});
