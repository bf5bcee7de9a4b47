import { useIsFocused, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CallButton } from '@/components/info/CallButton';
import { ContactRow } from '@/components/info/ContactRow';
import { MedicalCardDetails } from '@/components/info/MedicalCardDetails';
import { MedicalCardEditor } from '@/components/info/MedicalCardEditor';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Typography } from '@/components/ui/Typography';
import { useStoreSelector } from '@/hooks/useStore';
import { selectMedicalCards, selectOrderedContacts } from '@/redux/selectors/infoSelectors';
import { spacing } from '@/theme';
import type { RouteParamList } from '@/types/navigation';

export function MedicalCardScreen(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { cardId } = useRoute<RouteProp<RouteParamList, 'MedicalCard'>>().params;
  const card = useStoreSelector(selectMedicalCards).find(({ id }) => id === cardId);
  const contacts = useStoreSelector(selectOrderedContacts);
  const [isEditing, setIsEditing] = useState(false);

  useEffect(() => {
    if (!card && isFocused) navigation.goBack();
  }, [card, isFocused, navigation]);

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
              <ContactRow
                key={contact.id}
                contact={contact}
                action={<CallButton name={contact.name} phone={contact.phone} />}
              />
            ))}
          </CardList>
        </>
      )}
      {isEditing && <MedicalCardEditor card={card} onClose={() => setIsEditing(false)} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
