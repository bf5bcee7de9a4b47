import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectLargestLoad } from '@/redux/selectors/powerSelectors';

import { Notice } from '../ui/Notice';

export function LargestLoadNotice(): ReactElement | null {
  const { formatHours, formatPercent } = useFormatter();
  const largestLoad = useStoreSelector(selectLargestLoad);
  if (!largestLoad) return null;

  const { load, share, hoursWithout } = largestLoad;
  const shareText = `It takes ${formatPercent(share)} of the energy your essentials need.`;
  return (
    <Notice
      tint="violet"
      title={`${load.name} uses the most`}
      message={
        hoursWithout > 0
          ? `${shareText} The rest alone could run for ${formatHours(hoursWithout)}.`
          : shareText
      }
    />
  );
}
