import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { useStoreDispatch } from '@/hooks/useStore';
import { useZodForm } from '@/hooks/useZodForm';
import { deleteMedicalCard, saveMedicalCard } from '@/redux/thunks/infoThunks';
import { showToast } from '@/services/toasts';
import type { MedicalCard } from '@/types/info';
import { medicalCardFormSchema } from '@/validations/info';

import { ChoiceChips, type Choice } from '../form/ChoiceChips';
import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';

const BLOOD_TYPE_CHOICES: Choice<string>[] = [
  { value: '', label: 'Not sure' },
  ...['O+', 'O-', 'A+', 'A-', 'B+', 'B-', 'AB+', 'AB-'].map((value) => ({ value, label: value })),
];

interface MedicalCardEditorSheetProps {
  /** Absent when adding. */
  card?: MedicalCard;
  onClose: () => void;
}

export function MedicalCardEditorSheet({
  card,
  onClose,
}: MedicalCardEditorSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { control, formState, handleSubmit, setFocus } = useZodForm(medicalCardFormSchema, {
    person: card?.person ?? '',
    bloodType: card?.bloodType ?? '',
    allergies: card?.allergies ?? '',
    medications: card?.medications ?? '',
    conditions: card?.conditions ?? '',
  });

  return (
    <EditorSheet
      title={card ? 'Edit medical card' : 'Add a medical card'}
      isDirty={formState.isDirty}
      onClose={onClose}
      onSave={handleSubmit(async (values) => {
        await dispatch(saveMedicalCard({ ...values, id: card?.id }));
        showToast('Saved');
        onClose();
      })}
      deletion={
        card && {
          label: 'Delete medical card',
          title: 'Delete this medical card?',
          message: `The card for ${card.person} will be removed.`,
          onDelete: async () => {
            await dispatch(deleteMedicalCard(card.id));
            showToast('Medical card deleted');
            onClose();
          },
        }
      }
    >
      <FormTextField
        control={control}
        name="person"
        label="Person"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('allergies')}
      />
      <Controller
        control={control}
        name="bloodType"
        render={({ field }) => (
          <ChoiceChips
            label="Blood type"
            choices={BLOOD_TYPE_CHOICES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {/* Autocorrect is off because it can replace one drug name with another. */}
      <FormTextField
        control={control}
        name="allergies"
        label="Allergies"
        placeholder="Medicines, foods, stings, or “None”"
        autoCorrect={false}
        multiline
      />
      <FormTextField
        control={control}
        name="medications"
        label="Medications"
        placeholder="Name, dose and when it is taken"
        autoCorrect={false}
        multiline
      />
      <FormTextField
        control={control}
        name="conditions"
        label="Conditions"
        placeholder="Anything a helper should know"
        autoCorrect={false}
        multiline
      />
    </EditorSheet>
  );
}
