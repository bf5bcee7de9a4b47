import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { useZodForm } from '@/hooks/useZodForm';
import type { NoteDraft } from '@/redux/vault/noteDraft';
import type { VaultSession } from '@/redux/vault/vaultSession';
import { showErrorToast, showToast } from '@/services/toasts';
import { noteFormSchema } from '@/validations/vault';

import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';
import { ConcealableView } from './ConcealableView';

/** Asks the keyboard and autofill services not to learn or store what is typed. */
const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
} satisfies TextInputProps;

interface NoteEditorSheetProps {
  session: VaultSession;
  draft: NoteDraft;
}

export function NoteEditorSheet({ session, draft }: NoteEditorSheetProps): ReactElement {
  const form = useZodForm(noteFormSchema, draft.getContent());
  // A draft that is reopened after a failed autosave starts with unsaved changes.
  const [hasInitialChanges] = useState(draft.hasChanges);
  const updateDraft = (): void => draft.setContent(form.getValues());

  const deletion = {
    label: 'Delete note',
    title: 'Delete this note?',
    message: 'Vault notes are not in backups, so it cannot be brought back.',
    onDelete: async () => {
      await session.deleteDraft(draft);
      showToast('Note deleted');
    },
  };

  return (
    <EditorSheet
      title={draft.isNew ? 'New note' : 'Edit note'}
      isDirty={form.formState.isDirty || hasInitialChanges}
      deletion={draft.isNew ? undefined : deletion}
      onClose={() => session.discardDraft(draft).catch(showErrorToast)}
      onSave={form.handleSubmit(async (content) => {
        await session.saveDraft(draft, content);
        showToast('Saved');
      })}
    >
      <ConcealableView session={session}>
        <FormTextField
          {...PRIVATE_INPUT_PROPS}
          control={form.control}
          name="title"
          label="Title"
          autoFocus={draft.isNew}
          placeholder="Home insurance"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={updateDraft}
          onSubmitEditing={() => form.setFocus('body')}
        />
        <FormTextField
          {...PRIVATE_INPUT_PROPS}
          control={form.control}
          name="body"
          label="Note"
          placeholder="Policy number and who to call"
          hint="The title and the note are encrypted, and stay on this phone."
          multiline
          numberOfLines={10}
          onChangeText={updateDraft}
        />
      </ConcealableView>
    </EditorSheet>
  );
}
