import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DISCLAIMER } from '@/content/disclaimer';
import { useServices } from '@/hooks/useServices';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Card } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface DisclaimerCardProps {
  isAcknowledged: boolean;
  onChange: (isAcknowledged: boolean) => void;
}

export function DisclaimerCard({ isAcknowledged, onChange }: DisclaimerCardProps): ReactElement {
  const { haptics } = useServices();

  function toggleAcknowledgement(): void {
    haptics.playSelection();
    onChange(!isAcknowledged);
  }

  return (
    <Card style={styles.card}>
      <Typography variant="caption">{DISCLAIMER}</Typography>
      <Touchable
        role="checkbox"
        aria-checked={isAcknowledged}
        onPress={toggleAcknowledgement}
        style={styles.checkbox}
      >
        <CheckMark shape="square" isChecked={isAcknowledged} />
        <Typography variant="bodyStrong">I understand</Typography>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
});
