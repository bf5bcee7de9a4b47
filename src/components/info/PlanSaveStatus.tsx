import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { spacing } from '@/theme';

import { FieldError } from '../form/FieldError';
import { Icon } from '../ui/Icon';
import { TextLink } from '../ui/TextLink';
import { Typography } from '../ui/Typography';

interface PlanSaveStatusProps {
  lengthError: string | null;
  writeError: string | null;
  onRetry: () => void;
}

export function PlanSaveStatus({
  lengthError,
  writeError,
  onRetry,
}: PlanSaveStatusProps): ReactElement {
  const { colors } = useDesignTokens();
  const errorMessage = lengthError ?? writeError;

  if (errorMessage) {
    return (
      <View style={styles.row}>
        <View style={styles.text}>
          <FieldError message={`Not saved yet. ${errorMessage}`} />
        </View>
        {!lengthError && <TextLink label="Try again" onPress={onRetry} />}
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Icon name="checkCircle" color={colors.tints.green.foreground} size={18} />
      <Typography variant="caption" style={styles.text}>
        Saves as you type
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
