import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

interface EmptyPanelProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  /** Shown below the action. */
  children?: ReactNode;
}

/** A picture, a title, one sentence and one action. */
export function EmptyPanel({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyPanelProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Illustration name={illustration} />
      <View style={styles.text}>
        <Typography role="heading" variant="heading" isCentered>
          {title}
        </Typography>
        <Typography isSecondary isCentered>
          {message}
        </Typography>
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  text: { gap: spacing.xs, marginBottom: spacing.sm },
});
