import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { WEEKDAY_NAMES } from '@/domain/digest/weekdays';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useZodForm } from '@/hooks/useZodForm';
import { selectDigestBody, selectDigestSettings } from '@/redux/selectors/digestSelectors';
import { enableDigest } from '@/redux/thunks/digestThunks';
import { showToast } from '@/services/toasts';
import { digestFormSchema } from '@/validations/digest';

import { ChoiceChips } from '../form/ChoiceChips';
import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';
import { Typography } from '../ui/Typography';
import { DigestPreview } from './DigestPreview';

const WEEKDAY_CHOICES = WEEKDAY_NAMES.map((label, value) => ({ label, value }));

interface DigestEditorSheetProps {
  onEnabled: () => void;
  onClose: () => void;
}

/** Turns the digest on after showing its text, or edits its address and weekday. */
export function DigestEditorSheet({ onEnabled, onClose }: DigestEditorSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const body = useStoreSelector(selectDigestBody);
  const { enabled, email, weekday } = useStoreSelector(selectDigestSettings);
  const form = useZodForm(digestFormSchema, { email: email ?? '', weekday });

  const saveDigest = form.handleSubmit(async (values) => {
    await dispatch(enableDigest(values));
    showToast(enabled ? 'Saved' : 'Weekly digest is on');
    onClose();
    if (!enabled) onEnabled();
  });

  return (
    <EditorSheet
      title={enabled ? 'Edit the digest' : 'Set up the digest'}
      saveLabel={enabled ? 'Save' : 'Turn on'}
      isDirty={form.formState.isDirty}
      onSave={saveDigest}
      onClose={onClose}
    >
      <DigestPreview body={body} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="weekday"
        render={({ field }) => (
          <ChoiceChips
            label="Ask me every"
            choices={WEEKDAY_CHOICES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Typography variant="caption">
        On that day Tideover shows you the email, and sends it only if you say so.
      </Typography>
    </EditorSheet>
  );
}
