import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MoveDirection } from '@/domain/ordering';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { useThunkRunner } from '@/hooks/useThunkRunner';
import { selectOrderedContacts } from '@/redux/selectors/infoSelectors';
import { moveContact } from '@/redux/thunks/infoThunks';

import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

export function ContactOrderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { haptics } = useServices();
  const runThunk = useThunkRunner();
  const contacts = useStoreSelector(selectOrderedContacts);

  function requestMove(id: number, direction: MoveDirection): void {
    haptics.playSelection();
    runThunk(moveContact(id, direction));
  }

  return (
    <Sheet
      title="Reorder contacts"
      isCompact
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Typography isSecondary>Outage Mode and the paper copy use this order.</Typography>
      <CardList>
        {contacts.map(({ id, name, relation }, index) => (
          <ListRow
            key={id}
            title={name}
            subtitle={relation}
            isActionWide
            action={
              <View style={styles.arrows}>
                <IconButton
                  icon="arrowUp"
                  label={`Move ${name} up`}
                  isDisabled={index === 0}
                  onPress={() => requestMove(id, 'up')}
                />
                <IconButton
                  icon="arrowDown"
                  label={`Move ${name} down`}
                  isDisabled={index === contacts.length - 1}
                  onPress={() => requestMove(id, 'down')}
                />
              </View>
            }
          />
        ))}
      </CardList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row' },
});
