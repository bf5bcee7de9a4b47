import { useState, type ReactElement } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';
import { LargestLoadNotice } from '@/components/power/LargestLoadNotice';
import { LoadEditorSheet } from '@/components/power/LoadEditorSheet';
import { LoadSection } from '@/components/power/LoadSection';
import { NoEssentialLoadPanel } from '@/components/power/NoEssentialLoadPanel';
import { PowerRunwayCard } from '@/components/power/PowerRunwayCard';
import { SourceSection } from '@/components/power/SourceSection';
import { Typography } from '@/components/ui/Typography';
import { CONVERSION_EFFICIENCY } from '@/domain/power';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import {
  selectPeakLoadHours,
  selectPowerLoads,
  selectPowerHours,
} from '@/redux/selectors/powerSelectors';
import type { PowerLoad } from '@/types/power';

export function PowerScreen(): ReactElement {
  const { formatPercent } = useFormatter();
  const loads = useStoreSelector(selectPowerLoads);
  const hours = useStoreSelector(selectPowerHours);
  const peakLoadHours = useStoreSelector(selectPeakLoadHours);
  const [editor, setEditor] = useState<{ load?: PowerLoad } | null>(null);
  const addLoad = (): void => setEditor({});
  const hasLoads = loads.length > 0;

  return (
    <TabScreen title="Power">
      {hours === null || peakLoadHours === null ? (
        <NoEssentialLoadPanel hasLoads={hasLoads} onAddLoad={addLoad} />
      ) : (
        <PowerRunwayCard hours={hours} peakLoadHours={peakLoadHours} />
      )}
      <SourceSection />
      {hasLoads && (
        <LoadSection loads={loads} onAdd={addLoad} onEdit={(load) => setEditor({ load })} />
      )}
      <LargestLoadNotice />
      {hours !== null && (
        <Typography variant="caption" isCentered>
          An estimate that spreads each day’s use evenly and counts{' '}
          {formatPercent(CONVERSION_EFFICIENCY)} of each battery. Check that yours can supply the
          watts of what you plug in.
        </Typography>
      )}
      {editor && <LoadEditorSheet load={editor.load} onClose={() => setEditor(null)} />}
    </TabScreen>
  );
}
