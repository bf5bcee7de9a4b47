import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { extractDialString, hasUndialedLetters } from '@/domain/phone';
import { useStoreDispatch } from '@/hooks/useStore';
import { useZodForm } from '@/hooks/useZodForm';
import { deleteContact, saveContact } from '@/redux/thunks/infoThunks';
import { showToast } from '@/services/toasts';
import type { Contact } from '@/types/info';
import { contactFormSchema } from '@/validations/info';

import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';

interface ContactEditorSheetProps {
  /** Absent when adding. */
  contact?: Contact;
  onClose: () => void;
}

export function ContactEditorSheet({ contact, onClose }: ContactEditorSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { control, formState, handleSubmit, setFocus } = useZodForm(contactFormSchema, {
    name: contact?.name ?? '',
    relation: contact?.relation ?? '',
    phone: contact?.phone ?? '',
  });
  const phone = useWatch({ control, name: 'phone' });

  return (
    <EditorSheet
      title={contact ? 'Edit contact' : 'Add a contact'}
      isCompact
      isDirty={formState.isDirty}
      onClose={onClose}
      onSave={handleSubmit(async (values) => {
        await dispatch(saveContact({ ...values, id: contact?.id }));
        showToast('Saved');
        onClose();
      })}
      deletion={
        contact && {
          label: 'Delete contact',
          title: 'Delete this contact?',
          message: `“${contact.name}” will be removed from your emergency contacts.`,
          onDelete: async () => {
            await dispatch(deleteContact(contact.id));
            showToast('Contact deleted');
            onClose();
          },
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('relation')}
      />
      <FormTextField
        control={control}
        name="relation"
        label="Relation (optional)"
        placeholder="Neighbor, sister, doctor"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        keyboardType="phone-pad"
        hint={
          hasUndialedLetters(phone)
            ? `Letters are skipped, so this dials ${extractDialString(phone)}.`
            : 'Include the area code, so it works from anywhere.'
        }
      />
    </EditorSheet>
  );
}
