import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Confirmation } from '@/hooks/useConfirm';
import { radii, spacing } from '@/theme';

import { Overlay } from '../layout/Overlay';
import { Scrim } from '../layout/Scrim';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

interface ConfirmDialogProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ confirmation, onAnswer }: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;

  return (
    <Overlay label={title} onBack={() => onAnswer(false)}>
      <View style={styles.centered}>
        <Scrim onPress={() => onAnswer(false)} />
        <Card style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.text}>
            <Typography role="heading" variant="heading">
              {title}
            </Typography>
            <Typography isSecondary>{message}</Typography>
          </ScrollView>
          <Button
            label={confirmLabel}
            isDestructive={isDestructive}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="ghost" onPress={() => onAnswer(false)} />
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '86%',
    gap: spacing.xs,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderRadius: radii.sheet,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.lg },
});
