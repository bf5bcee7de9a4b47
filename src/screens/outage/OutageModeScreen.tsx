import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { LightStatusBar } from '@/components/common/LightStatusBar';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { CallSection } from '@/components/outage/CallSection';
import { LightButtons } from '@/components/outage/LightButtons';
import { MedicalCardSection } from '@/components/outage/MedicalCardSection';
import { OutageHeader } from '@/components/outage/OutageHeader';
import { PlanSection } from '@/components/outage/PlanSection';
import { RouteSection } from '@/components/outage/RouteSection';
import { RunwaySection } from '@/components/outage/RunwaySection';
import { TimerCards } from '@/components/outage/TimerCards';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Typography } from '@/components/ui/Typography';
import { DISCLAIMER } from '@/content/disclaimer';
import { useBackHandler } from '@/hooks/useBackHandler';
import { DesignTokensContext } from '@/hooks/useDesignTokens';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useOutageDisplay } from '@/hooks/useOutageDisplay';
import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectOpenOutage } from '@/redux/selectors/outageSelectors';
import { endOutage, reopenOutage } from '@/redux/thunks/outageThunks';
import { showToast } from '@/services/toasts';
import { outageTokens } from '@/theme';

export function OutageModeScreen(): ReactElement {
  const navigation = useNavigation();
  const runThunk = useThunkRunner();
  const outage = useStoreSelector(selectOpenOutage);
  const [isSleepAllowed, setIsSleepAllowed] = useState(false);
  // Keeps the lights visible without scrolling.
  const areLightsFirst = useIsShortLayout();

  // A reset also clears the history, so that Back cannot return to an outage screen.
  function returnToDashboard(): void {
    navigation.reset({ routes: [{ name: 'Dashboard' }] });
  }

  async function undoEnding(outageId: number): Promise<void> {
    if (await runThunk(reopenOutage(outageId))) navigation.navigate('OutageMode');
  }

  async function endAndLeave(outageId: number): Promise<void> {
    if (!(await runThunk(endOutage()))) return;
    returnToDashboard();
    showToast('Outage ended. Time to update your supplies and recharge.', {
      label: 'Undo',
      onPress: () => undoEnding(outageId),
    });
  }

  useOutageDisplay(isSleepAllowed);
  useBackHandler(returnToDashboard, useIsFocused());

  return (
    <DesignTokensContext value={outageTokens}>
      <LightStatusBar />
      <ScreenFrame
        header={<OutageHeader outage={outage} onLeave={returnToDashboard} />}
        footer={
          outage && (
            <Button variant="outline" label="End outage" onPress={() => endAndLeave(outage.id)} />
          )
        }
      >
        {areLightsFirst && <LightButtons />}
        <TimerCards
          outage={outage}
          onOpenDetails={(appliance) => navigation.navigate('FoodTimer', { appliance })}
        />
        {!areLightsFirst && <LightButtons />}
        <PlanSection />
        <CallSection />
        <RouteSection />
        <MedicalCardSection />
        <RunwaySection />
        <CardList>
          <SwitchRow
            title="Let the screen sleep"
            subtitle="Saves battery. The timers keep running."
            isOn={isSleepAllowed}
            onChange={setIsSleepAllowed}
          />
        </CardList>
        <Typography variant="caption" isCentered>
          {DISCLAIMER}
        </Typography>
      </ScreenFrame>
    </DesignTokensContext>
  );
}
