import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { summarizeMedicalCard } from '@/domain/medicalFacts';
import { useStoreSelector } from '@/hooks/useStore';
import { selectMedicalCards } from '@/redux/selectors/infoSelectors';

import { EmptyPanel } from '../common/EmptyPanel';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';
import { InitialCircle } from './InitialCircle';
import { MedicalCardEditorSheet } from './MedicalCardEditorSheet';

export function MedicalCardsTab(): ReactElement {
  const navigation = useNavigation();
  const cards = useStoreSelector(selectMedicalCards);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      {cards.length === 0 ? (
        <EmptyPanel
          illustration="medicalCard"
          title="What should a helper know?"
          message="Keep each person’s allergies and medications ready to show."
          action={{ label: 'Add medical card', onPress: () => setIsAdding(true) }}
        />
      ) : (
        <>
          <CardList>
            {cards.map((card) => (
              <ListRow
                key={card.id}
                title={card.person}
                leading={<InitialCircle name={card.person} tint="green" />}
                hasChevron
                onPress={() => navigation.navigate('MedicalCard', { cardId: card.id })}
              >
                {summarizeMedicalCard(card).map((line) => (
                  <Typography key={line} variant="caption" numberOfLines={1}>
                    {line}
                  </Typography>
                ))}
              </ListRow>
            ))}
          </CardList>
          <Button
            label="Add medical card"
            icon="add"
            variant="outline"
            onPress={() => setIsAdding(true)}
          />
          <Notice message="Open a card to show it to a helper. Cards are not locked, so keep private notes in the vault." />
        </>
      )}
      {isAdding && <MedicalCardEditorSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
