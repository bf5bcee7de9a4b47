import type { ReactElement } from 'react';

import { describeContact } from '@/domain/phone';
import type { Contact } from '@/types/info';

import { ListRow } from '../ui/ListRow';
import { CallButton } from './CallButton';
import { InitialCircle } from './InitialCircle';

interface ContactRowProps {
  contact: Contact;
  onPress?: () => void;
}

export function ContactRow({ contact, onPress }: ContactRowProps): ReactElement {
  return (
    <ListRow
      title={contact.name}
      subtitle={describeContact(contact)}
      leading={<InitialCircle name={contact.name} tint="primary" />}
      action={<CallButton name={contact.name} phone={contact.phone} />}
      onPress={onPress}
    />
  );
}
