import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useStoreSelector } from '@/hooks/useStore';
import { selectPowerHours } from '@/redux/selectors/powerSelectors';

import { Notice } from '../ui/Notice';

/** The runway that saving would give. Omitted when large text needs the height for the fields. */
export function PowerHoursPreview({ hours }: { hours: number | null }): ReactElement | null {
  const { formatHours } = useFormatter();
  const currentHours = useStoreSelector(selectPowerHours);
  const isNarrow = useIsNarrowLayout();
  if (isNarrow || !hours) return null;

  const currentText = currentHours === null ? null : formatHours(currentHours);
  const nextText = formatHours(hours);
  if (nextText === currentText) return null;

  const changeText = currentText ? `${currentText} → ${nextText}` : nextText;
  return <Notice icon="power" tint="violet" title={`Backup power: ${changeText}`} />;
}
