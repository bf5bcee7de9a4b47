import type { ReactElement } from 'react';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Button } from '@/components/ui/Button';

export function OnboardingFlow(): ReactElement {
  return (
    <ScreenFrame>
      <Button label="Get started" onPress={() => undefined} />
      <RestoreBackupButton />
    </ScreenFrame>
  );
}
