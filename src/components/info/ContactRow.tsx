import type { ReactElement, ReactNode } from 'react';

import type { Contact } from '@/types/info';

import { ListRow } from '../ui/ListRow';
import { InitialCircle } from './InitialCircle';

interface ContactRowProps {
  contact: Contact;
  action: ReactNode;
  onPress?: () => void;
}

export function ContactRow({ contact, action, onPress }: ContactRowProps): ReactElement {
  const { name, relation, phone } = contact;

  return (
    <ListRow
      title={name}
      subtitle={relation ? `${relation} · ${phone}` : phone}
      leading={<InitialCircle name={name} tint="primary" />}
      action={action}
      onPress={onPress}
    />
  );
}
