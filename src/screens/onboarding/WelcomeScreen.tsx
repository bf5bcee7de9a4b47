import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { BrandMark } from '@/components/onboarding/BrandMark';
import { DisclaimerCard } from '@/components/onboarding/DisclaimerCard';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { DISCLAIMER } from '@/content/disclaimer';
import { useConfirm } from '@/hooks/useConfirm';
import { fixedColors, spacing } from '@/theme';

const BENEFITS = [
  {
    icon: 'calendar',
    tint: 'blue',
    title: 'See how long you could last',
    subtitle: 'From the water and food you already have',
  },
  {
    icon: 'bag',
    tint: 'amber',
    title: 'Get ready in small steps',
    subtitle: 'One suggestion at a time',
  },
  {
    icon: 'lock',
    tint: 'green',
    title: 'Stays on this phone',
    subtitle: 'No account, no ads, no tracking',
  },
] as const;

interface WelcomeScreenProps {
  isAcknowledged: boolean;
  onAcknowledge: (isAcknowledged: boolean) => void;
  onNext: () => void;
}

export function WelcomeScreen({
  isAcknowledged,
  onAcknowledge,
  onNext,
}: WelcomeScreenProps): ReactElement {
  const requestConfirmation = useConfirm();

  // On a small screen the checkbox is below the fold, so a disabled button would be unexplained.
  async function startOnboarding(): Promise<void> {
    const canStart =
      isAcknowledged ||
      (await requestConfirmation({
        title: 'Before you start',
        message: DISCLAIMER,
        confirmLabel: 'I understand',
      }));
    if (!canStart) return;
    onAcknowledge(true);
    onNext();
  }

  return (
    <HeroScreen
      hero={
        <View style={styles.hero}>
          <BrandMark size={96} />
          <Typography role="heading" variant="title" color={fixedColors.white} style={styles.name}>
            Tideover
          </Typography>
          <Typography color={fixedColors.onHeroSecondary} isCentered>
            Ready for the days the power is out.
          </Typography>
        </View>
      }
      footer={
        <>
          <Button label="Get started" onPress={startOnboarding} />
          <RestoreBackupButton />
        </>
      }
    >
      <StatusBar style="light" />
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, tint, ...text }) => (
          <ListRow key={icon} {...text} leading={<IconCircle icon={icon} tint={tint} />} />
        ))}
      </View>
      <DisclaimerCard isAcknowledged={isAcknowledged} onChange={onAcknowledge} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxxl },
  name: { marginTop: spacing.sm },
  benefits: { paddingHorizontal: spacing.xs },
});
