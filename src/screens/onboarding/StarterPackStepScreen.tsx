import { useMemo, type ReactElement } from 'react';

import { FieldError } from '@/components/form/FieldError';
import { PackItemList } from '@/components/household/PackItemList';
import { StepFrame } from '@/components/onboarding/StepFrame';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getStarterPack } from '@/content/starterPacks';
import { createFormatter } from '@/domain/formatter';
import { createPackItems, listPackLines } from '@/domain/supplies/packs';
import { useStoreDispatch } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { completeOnboarding } from '@/redux/thunks/householdThunks';
import type { Region } from '@/types/content';
import type { HouseholdMembers } from '@/types/household';

interface StarterPackStepScreenProps {
  members: HouseholdMembers;
  region: Region;
  languageTag: string;
  onBack: () => void;
}

export function StarterPackStepScreen({
  members,
  region,
  languageTag,
  onBack,
}: StarterPackStepScreenProps): ReactElement {
  const dispatch = useStoreDispatch();
  const formatter = useMemo(
    () => createFormatter(languageTag, region.unitSystem),
    [languageTag, region],
  );
  const pack = getStarterPack(region.packKey);
  const items = createPackItems(listPackLines(pack.key, members), members, region.unitSystem);
  const applying = useSubmission(() => dispatch(completeOnboarding(members, region, true)));
  const skipping = useSubmission(() => dispatch(completeOnboarding(members, region, false)));

  return (
    <StepFrame
      stepNumber={3}
      title="Your starter pack"
      description="Targets to work toward, sized for your household. You can change them later."
      onBack={onBack}
      footer={
        <>
          <FieldError message={applying.errorMessage ?? skipping.errorMessage} />
          <Button label="Use this pack" isBusy={applying.isSubmitting} onPress={applying.submit} />
          <Button label="Skip for now" variant="ghost" onPress={skipping.submit} />
        </>
      }
    >
      <Notice icon="globe" title={`${pack.name} pack`} message={pack.description} />
      <PackItemList items={items} formatter={formatter} />
    </StepFrame>
  );
}
