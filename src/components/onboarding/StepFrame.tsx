import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { spacing } from '@/theme';

import { ScreenFrame } from '../layout/ScreenFrame';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';

const STEP_COUNT = 3;
/** The second tap of a double tap on Next would land on the following step's button. */
const FOOTER_DELAY_MS = 300;

interface StepFrameProps {
  stepNumber: number;
  title: string;
  description: string;
  footer: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

export function StepFrame({
  stepNumber,
  title,
  description,
  footer,
  onBack,
  children,
}: StepFrameProps): ReactElement {
  const { colors } = useDesignTokens();
  const [isFooterReady, setIsFooterReady] = useState(false);

  useBackHandler(onBack);
  useEffect(() => {
    const timer = setTimeout(() => setIsFooterReady(true), FOOTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ScreenFrame
      footer={
        <View style={[styles.footer, !isFooterReady && styles.ignoringTouches]}>{footer}</View>
      }
      header={
        <View style={styles.header}>
          <View style={styles.navigation}>
            <IconButton icon="back" label="Back" onPress={onBack} />
            <Typography variant="label" color={colors.primary}>
              Step {stepNumber} of {STEP_COUNT}
            </Typography>
          </View>
          <ProgressBar share={stepNumber / STEP_COUNT} height={4} />
        </View>
      }
    >
      <View style={styles.introduction}>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography isSecondary>{description}</Typography>
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  ignoringTouches: { pointerEvents: 'none' },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  navigation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: -spacing.md,
  },
  introduction: { gap: spacing.sm, marginTop: spacing.sm },
});
