import type { ComponentProps, ReactElement } from 'react';

import { HouseholdFields } from '@/components/household/HouseholdFields';
import { StepFrame } from '@/components/onboarding/StepFrame';
import { Button } from '@/components/ui/Button';

interface HouseholdStepScreenProps extends ComponentProps<typeof HouseholdFields> {
  onBack: () => void;
  onNext: () => void;
}

export function HouseholdStepScreen({
  onBack,
  onNext,
  ...fieldProps
}: HouseholdStepScreenProps): ReactElement {
  return (
    <StepFrame
      stepNumber={1}
      title="Who lives with you?"
      description="This sets how much water and food a day takes. Count yourself too."
      onBack={onBack}
      footer={<Button label="Next" onPress={onNext} />}
    >
      <HouseholdFields {...fieldProps} />
    </StepFrame>
  );
}
