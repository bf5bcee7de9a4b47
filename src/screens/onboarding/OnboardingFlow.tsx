import { useMemo, useState, type ReactElement } from 'react';

import { findDefaultRegion } from '@/content/regions';
import { createFormatter } from '@/domain/formatter';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import type { HouseholdMembers } from '@/types/household';
import { createHouseholdFormSchema, toHouseholdFormValues } from '@/validations/household';

import { HouseholdStepScreen } from './HouseholdStepScreen';
import { RegionStepScreen } from './RegionStepScreen';
import { StarterPackStepScreen } from './StarterPackStepScreen';
import { WelcomeScreen } from './WelcomeScreen';

type Step = 'welcome' | 'household' | 'region' | 'starterPack';

const INITIAL_MEMBERS: HouseholdMembers = { adults: 1, children: 0, pets: [] };

/** Holds every answer until the last step commits them together. */
export function OnboardingFlow(): ReactElement {
  const { languageTag, countryCode } = useServices().locale.getLocale();
  const defaultRegion = findDefaultRegion(countryCode);
  // Pet weights are typed before the region is chosen, so they keep the default region's unit.
  const formatter = useMemo(
    () => createFormatter(languageTag, defaultRegion.unitSystem),
    [languageTag, defaultRegion],
  );
  const form = useZodForm(
    createHouseholdFormSchema(formatter),
    toHouseholdFormValues(INITIAL_MEMBERS, formatter),
  );

  const [step, setStep] = useState<Step>('welcome');
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [members, setMembers] = useState(INITIAL_MEMBERS);
  const [region, setRegion] = useState(defaultRegion);

  const submitHousehold = form.handleSubmit((validMembers) => {
    setMembers(validMembers);
    setStep('region');
  });

  switch (step) {
    case 'welcome':
      return (
        <WelcomeScreen
          isAcknowledged={isAcknowledged}
          onAcknowledge={setIsAcknowledged}
          onNext={() => setStep('household')}
        />
      );
    case 'household':
      return (
        <HouseholdStepScreen
          control={form.control}
          formatter={formatter}
          onBack={() => setStep('welcome')}
          onNext={submitHousehold}
        />
      );
    case 'region':
      return (
        <RegionStepScreen
          selectedKey={region.key}
          firstGroup={defaultRegion.group}
          onSelect={setRegion}
          onBack={() => setStep('household')}
          onNext={() => setStep('starterPack')}
        />
      );
    case 'starterPack':
      return (
        <StarterPackStepScreen
          members={members}
          region={region}
          languageTag={languageTag}
          onBack={() => setStep('region')}
        />
      );
  }
}
