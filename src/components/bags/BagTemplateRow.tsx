import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { createBagFromTemplate } from '@/redux/thunks/bagThunks';
import type { GoBag } from '@/types/bags';
import type { BagTemplate } from '@/types/content';

import { FieldError } from '../form/FieldError';
import { Badge } from '../ui/Badge';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { BAG_APPEARANCES } from './bagAppearance';

interface BagTemplateRowProps {
  template: BagTemplate;
  onCreated: (bag: GoBag) => void;
}

export function BagTemplateRow({ template, onCreated }: BagTemplateRowProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { formatCount } = useFormatter();
  const creation = useSubmission(async () =>
    onCreated(await dispatch(createBagFromTemplate(template))),
  );
  const appearance = BAG_APPEARANCES[template.template];

  return (
    <ListRow
      title={template.name}
      badge={<Badge label={formatCount(template.items.length, 'item')} tint={appearance.tint} />}
      subtitle={template.description}
      leading={<IconCircle {...appearance} />}
      hasChevron
      onPress={creation.submit}
    >
      <FieldError message={creation.errorMessage} />
    </ListRow>
  );
}
