import { useState, type ReactElement } from 'react';

import { EmptyPanel } from '@/components/common/EmptyPanel';
import { LightStatusBar } from '@/components/common/LightStatusBar';
import { MilestoneNotice } from '@/components/dashboard/MilestoneNotice';
import { NextToAddCard } from '@/components/dashboard/NextToAddCard';
import { NudgeCard } from '@/components/dashboard/NudgeCard';
import { RunwayHero } from '@/components/dashboard/RunwayHero';
import { SummaryTiles } from '@/components/dashboard/SummaryTiles';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { OutageButton } from '@/components/outage/OutageButton';
import { SupplyEditor } from '@/components/supplyEditor/SupplyEditor';
import { Button } from '@/components/ui/Button';
import { createBlankFields, createWaterFields } from '@/domain/supplies/editedFields';
import type { BatchDraft } from '@/domain/supplies/supplyChanges';
import { useNavigateTo } from '@/hooks/useNavigateTo';
import { useStoreSelector } from '@/hooks/useStore';
import { selectUnitSystem } from '@/redux/selectors/recordSelectors';
import { selectHasStock } from '@/redux/selectors/supplySelectors';

export function DashboardScreen(): ReactElement {
  const navigateTo = useNavigateTo();
  const hasStock = useStoreSelector(selectHasStock);
  const unitSystem = useStoreSelector(selectUnitSystem);
  const [editorSubject, setEditorSubject] = useState<BatchDraft | null>(null);

  return (
    <HeroScreen
      hero={
        <RunwayHero
          onAddWater={() => setEditorSubject(createWaterFields(unitSystem))}
          onAddFood={() => setEditorSubject(createBlankFields('food', unitSystem))}
        />
      }
    >
      <LightStatusBar />
      <OutageButton />
      <MilestoneNotice />
      {hasStock ? (
        <NextToAddCard onAdd={setEditorSubject} />
      ) : (
        <EmptyPanel
          illustration="shelf"
          title="Start with what is on the shelf"
          message="Most homes already have a few days. A bottle of water is a good first entry."
          action={{
            label: 'Add your first supply',
            onPress: () => setEditorSubject(createBlankFields('water', unitSystem)),
          }}
        >
          <Button
            label="Quick add"
            variant="ghost"
            icon="checklist"
            onPress={() => navigateTo({ name: 'QuickAdd' })}
          />
        </EmptyPanel>
      )}
      <SummaryTiles />
      <NudgeCard />
      {editorSubject && (
        <SupplyEditor
          key={editorSubject.id}
          subject={editorSubject}
          onChangeSubject={setEditorSubject}
        />
      )}
    </HeroScreen>
  );
}
