import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIGEST_SUBJECT } from '@/domain/digest/digestFormat';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { Typography } from '../ui/Typography';

interface DigestPreviewProps {
  recipient?: string | null;
  body: string;
}

/** The digest drawn as an email. */
export function DigestPreview({ recipient, body }: DigestPreviewProps): ReactElement {
  const { colors } = useDesignTokens();

  return (
    <View
      style={[styles.email, { backgroundColor: colors.surface, borderColor: colors.inputBorder }]}
    >
      <View style={[styles.section, { backgroundColor: colors.panel }]}>
        <Typography variant="bodyStrong" color={colors.primary}>
          {DIGEST_SUBJECT}
        </Typography>
        {recipient ? <Typography variant="caption">{`To: ${recipient}`}</Typography> : null}
      </View>
      <View style={styles.section}>
        <Typography style={styles.body}>{body}</Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  email: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { lineHeight: 26 },
});
