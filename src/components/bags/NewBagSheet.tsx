import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BAG_TEMPLATES } from '@/content/bagTemplates';
import { useStoreDispatch } from '@/hooks/useStore';
import { createBlankBag } from '@/redux/thunks/bagThunks';
import type { GoBag } from '@/types/bags';

import { Sheet } from '../layout/Sheet';
import { Divider } from '../ui/Divider';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { BAG_APPEARANCES } from './bagAppearance';
import { BagNameSheet } from './BagNameSheet';
import { BagTemplateRow } from './BagTemplateRow';

interface NewBagSheetProps {
  /** Must unmount the sheet. */
  onCreated: (bag: GoBag) => void;
  onClose: () => void;
}

export function NewBagSheet({ onCreated, onClose }: NewBagSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const [isNamingBlankBag, setIsNamingBlankBag] = useState(false);

  if (isNamingBlankBag) {
    return (
      <BagNameSheet
        title="Name your bag"
        saveLabel="Create bag"
        onSave={async (name) => onCreated(await dispatch(createBlankBag(name)))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title="New bag" isCompact onClose={onClose}>
      <View>
        {BAG_TEMPLATES.map((template) => (
          <Fragment key={template.template}>
            <BagTemplateRow template={template} onCreated={onCreated} />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          title="Blank bag"
          subtitle="Start with an empty list of your own."
          leading={<IconCircle {...BAG_APPEARANCES.blank} />}
          hasChevron
          onPress={() => setIsNamingBlankBag(true)}
        />
      </View>
    </Sheet>
  );
}
