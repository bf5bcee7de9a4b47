import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EMPTY_FACT_TEXT, listMedicalFacts, type MedicalFact } from '@/domain/medicalFacts';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { MAX_FONT_SCALES, radii, spacing, type TintName } from '@/theme';
import type { MedicalCard } from '@/types/info';

import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/iconSymbols';
import { Typography } from '../ui/Typography';

const FACT_APPEARANCES: Record<MedicalFact['field'], { icon: IconName; tint: TintName }> = {
  allergies: { icon: 'error', tint: 'amber' },
  medications: { icon: 'medical', tint: 'green' },
  conditions: { icon: 'heart', tint: 'violet' },
  bloodType: { icon: 'water', tint: 'blue' },
};

/** The facts of `card` in large type. The caller shows the person's name and the surface. */
export function MedicalCardDetails({ card }: { card: MedicalCard }): ReactElement {
  const { colors } = useDesignTokens();

  return (
    <View style={styles.facts}>
      {listMedicalFacts(card).map(({ field, label, text }) => {
        const { icon, tint } = FACT_APPEARANCES[field];
        const { foreground, background } = colors.tints[tint];
        return (
          <View key={field} accessible style={[styles.fact, { backgroundColor: background }]}>
            <View style={styles.labelRow}>
              <Icon name={icon} color={foreground} />
              <Typography
                variant="bodyStrong"
                color={foreground}
                maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
                style={styles.label}
              >
                {label}
              </Typography>
            </View>
            <Typography variant={text ? 'heading' : 'body'}>{text || EMPTY_FACT_TEXT}</Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  fact: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.control },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
