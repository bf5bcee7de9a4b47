import type { ReactElement } from 'react';

import { useDeviceLockCheck } from '@/hooks/useDeviceLockCheck';
import { useEnvironmentSync } from '@/hooks/useEnvironmentSync';
import { useStoreSelector } from '@/hooks/useStore';
import { selectIsOnboarded } from '@/redux/selectors/recordSelectors';
import { OnboardingFlow } from '@/screens/onboarding/OnboardingFlow';

import { MainNavigator } from './MainNavigator';

/** Onboarding is outside the navigator, so deleting the household also discards navigation state. */
export function RootNavigator(): ReactElement {
  useEnvironmentSync();
  useDeviceLockCheck();

  return useStoreSelector(selectIsOnboarded) ? <MainNavigator /> : <OnboardingFlow />;
}
