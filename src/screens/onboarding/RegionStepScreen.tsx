import type { ComponentProps, ReactElement } from 'react';

import { RegionList } from '@/components/household/RegionList';
import { StepFrame } from '@/components/onboarding/StepFrame';
import { Button } from '@/components/ui/Button';

interface RegionStepScreenProps extends ComponentProps<typeof RegionList> {
  onBack: () => void;
  onNext: () => void;
}

export function RegionStepScreen({
  onBack,
  onNext,
  ...listProps
}: RegionStepScreenProps): ReactElement {
  return (
    <StepFrame
      stepNumber={2}
      title="Where do you live?"
      description="This picks your starter pack, units and emergency number. Your location is never used."
      onBack={onBack}
      footer={<Button label="Next" onPress={onNext} />}
    >
      <RegionList {...listProps} />
    </StepFrame>
  );
}
