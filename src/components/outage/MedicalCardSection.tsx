import type { ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/useStore';
import { selectMedicalCards } from '@/redux/selectors/infoSelectors';

import { MedicalCardDetails } from '../info/MedicalCardDetails';
import { RecordListSection } from './RecordListSection';

export function MedicalCardSection(): ReactElement {
  const cards = useStoreSelector(selectMedicalCards);

  return (
    <RecordListSection
      icon="medical"
      title="Medical cards"
      rows={cards}
      emptyMessage="No medical cards yet. Allergies and medications you add under Info appear here."
      getName={(card) => card.person}
      renderDetails={(card) => <MedicalCardDetails card={card} />}
    />
  );
}
