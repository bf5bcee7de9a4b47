import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { LightStatusBar } from '@/components/common/LightStatusBar';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { FoodGuide } from '@/components/outage/FoodGuide';
import { SafetyNotes } from '@/components/outage/SafetyNotes';
import { TimerCards } from '@/components/outage/TimerCards';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { DISCLAIMER } from '@/content/disclaimer';
import { FOOD_GUIDANCE_SOURCE } from '@/content/foodSafety';
import { calculateRemainingSeconds } from '@/domain/outageTimers';
import { DesignTokensContext } from '@/hooks/useDesignTokens';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { selectOpenOutage } from '@/redux/selectors/outageSelectors';
import { outageTokens } from '@/theme';
import type { RouteParamList } from '@/types/navigation';

const TABS = [
  { value: 'timers', label: 'Timers' },
  { value: 'foodGuide', label: 'Food guide' },
  { value: 'safety', label: 'Safety' },
] as const;

type Tab = (typeof TABS)[number]['value'];

export function FoodTimerScreen(): ReactElement {
  const { appliance } = useRoute<RouteProp<RouteParamList, 'FoodTimer'>>().params;
  const { clock } = useServices();
  const outage = useStoreSelector(selectOpenOutage);
  const [tab, setTab] = useState<Tab>(() =>
    !outage || calculateRemainingSeconds(outage, appliance, clock.getNow()) === 0
      ? 'foodGuide'
      : 'timers',
  );

  return (
    <DesignTokensContext value={outageTokens}>
      <LightStatusBar />
      <DetailScreen title="Food Timer">
        <SegmentedControl segments={TABS} value={tab} onChange={setTab} />
        {tab === 'timers' && <TimerCards outage={outage} isDetailed />}
        {tab === 'foodGuide' && <FoodGuide />}
        {tab === 'safety' ? (
          <SafetyNotes />
        ) : (
          <Typography variant="caption" isCentered>
            Source: {FOOD_GUIDANCE_SOURCE}
          </Typography>
        )}
        <Typography variant="caption" isCentered>
          {DISCLAIMER}
        </Typography>
      </DetailScreen>
    </DesignTokensContext>
  );
}
