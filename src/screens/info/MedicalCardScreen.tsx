import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ContactRow } from '@/components/info/ContactRow';
import { MedicalCardDetails } from '@/components/info/MedicalCardDetails';
import { MedicalCardEditorSheet } from '@/components/info/MedicalCardEditorSheet';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Typography } from '@/components/ui/Typography';
import { useGoBackWhenDeleted } from '@/hooks/useGoBackWhenDeleted';
import { useStoreSelector } from '@/hooks/useStore';
import { selectMedicalCards, selectOrderedContacts } from '@/redux/selectors/infoSelectors';
import { spacing } from '@/theme';
import type { RouteParamList } from '@/types/navigation';

export function MedicalCardScreen(): ReactElement | null {
  const { cardId } = useRoute<RouteProp<RouteParamList, 'MedicalCard'>>().params;
  const card = useStoreSelector(selectMedicalCards).find(({ id }) => id === cardId);
  const contacts = useStoreSelector(selectOrderedContacts);
  const [isEditing, setIsEditing] = useState(false);

  useGoBackWhenDeleted(card);

  if (!card) return null;
  return (
    <DetailScreen
      title="Medical card"
      action={
        <IconButton icon="edit" label="Edit medical card" onPress={() => setIsEditing(true)} />
      }
    >
      <Card style={styles.card}>
        <Typography role="heading" variant="title">
          {card.person}
        </Typography>
        <MedicalCardDetails card={card} />
      </Card>
      {contacts.length > 0 && (
        <>
          <SectionHeading title="Who to call" />
          <CardList>
            {contacts.map((contact) => (
              <ContactRow key={contact.id} contact={contact} />
            ))}
          </CardList>
        </>
      )}
      {isEditing && <MedicalCardEditorSheet card={card} onClose={() => setIsEditing(false)} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
