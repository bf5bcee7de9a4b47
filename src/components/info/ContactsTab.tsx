import { useState, type ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/useStore';
import { selectOrderedContacts } from '@/redux/selectors/infoSelectors';
import type { Contact } from '@/types/info';

import { EmptyPanel } from '../common/EmptyPanel';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { Notice } from '../ui/Notice';
import { ContactEditorSheet } from './ContactEditorSheet';
import { ContactOrderSheet } from './ContactOrderSheet';
import { ContactRow } from './ContactRow';

export function ContactsTab(): ReactElement {
  const contacts = useStoreSelector(selectOrderedContacts);
  const [editor, setEditor] = useState<{ contact?: Contact } | null>(null);
  const [isReordering, setIsReordering] = useState(false);

  return (
    <>
      {contacts.length === 0 ? (
        <EmptyPanel
          illustration="contacts"
          title="Who would you call?"
          message="Start with one person nearby and one outside your area."
          action={{ label: 'Add contact', onPress: () => setEditor({}) }}
        />
      ) : (
        <>
          <CardList>
            {contacts.map((contact) => (
              <ContactRow
                key={contact.id}
                contact={contact}
                onPress={() => setEditor({ contact })}
              />
            ))}
          </CardList>
          <Button label="Add contact" icon="add" variant="outline" onPress={() => setEditor({})} />
          {contacts.length > 1 && (
            <Button label="Reorder" variant="ghost" onPress={() => setIsReordering(true)} />
          )}
          <Notice message="Someone outside your area is often easier to reach when local lines are busy." />
        </>
      )}
      {editor && <ContactEditorSheet contact={editor.contact} onClose={() => setEditor(null)} />}
      {isReordering && <ContactOrderSheet onClose={() => setIsReordering(false)} />}
    </>
  );
}
