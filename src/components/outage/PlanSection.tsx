import { useState, type ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/useStore';
import { selectPlanBody } from '@/redux/selectors/infoSelectors';

import { Sheet } from '../layout/Sheet';
import { TextLink } from '../ui/TextLink';
import { Typography } from '../ui/Typography';
import { OutageSection } from './OutageSection';

/** A plan above either limit is truncated, so that it does not push the call list far down. */
const MAX_INLINE_LENGTH = 280;
const MAX_INLINE_LINE_COUNT = 6;

export function PlanSection(): ReactElement {
  const body = useStoreSelector(selectPlanBody).trim();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTruncated =
    body.length > MAX_INLINE_LENGTH || body.split('\n').length > MAX_INLINE_LINE_COUNT;

  return (
    <OutageSection icon="plan" title="Our plan">
      {body === '' ? (
        <Typography variant="caption">
          No plan yet. For now, keep the fridge shut and agree where to meet. You can write one
          later under Info.
        </Typography>
      ) : (
        <Typography numberOfLines={isTruncated ? MAX_INLINE_LINE_COUNT : undefined}>
          {body}
        </Typography>
      )}
      {isTruncated && <TextLink label="Read the whole plan" onPress={() => setIsSheetOpen(true)} />}
      {isSheetOpen && (
        <Sheet title="Our plan" onClose={() => setIsSheetOpen(false)}>
          <Typography>{body}</Typography>
        </Sheet>
      )}
    </OutageSection>
  );
}
