import type { ReactElement } from 'react';

import { useNavigateTo } from '@/hooks/useNavigateTo';
import { useStoreSelector } from '@/hooks/useStore';
import { selectNudge } from '@/redux/selectors/nudgeSelectors';

import { Notice } from '../ui/Notice';

export function NudgeCard(): ReactElement {
  const navigateTo = useNavigateTo();
  const { message, destination } = useStoreSelector(selectNudge);

  return (
    <Notice
      title="A small step this week"
      message={message}
      onPress={() => navigateTo(destination)}
    />
  );
}
