import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { spacing } from '@/theme';

import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface DetailScreenProps extends Omit<ScreenFrameProps, 'header' | 'hasTabBar'> {
  title: string;
  /** One icon button at the end of the title row. */
  action?: ReactNode;
  /** Asks before leaving, for the Back button and for Android Back. */
  isDirty?: boolean;
  /** Replaces going back, for the Back button and for Android Back. */
  onBack?: () => void;
}

/** A screen with a Back button and no tab bar. */
export function DetailScreen({
  title,
  action,
  isDirty = false,
  onBack,
  ...frameProps
}: DetailScreenProps): ReactElement {
  const navigation = useNavigation();
  const { touchSize } = useDesignTokens();
  const requestBack = useDiscardGuard(isDirty, onBack ?? navigation.goBack);

  // usePreventRemove never fires in a tab navigator.
  useBackHandler(requestBack, useIsFocused());

  return (
    <ScreenFrame
      {...frameProps}
      header={
        <View style={styles.header}>
          <IconButton icon="back" label="Back" onPress={requestBack} />
          <Typography
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Typography>
          <View style={{ minWidth: touchSize }}>{action}</View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
});
