import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { useZodForm } from '@/hooks/useZodForm';
import { createLabelAmountsSchema, type LabelAmounts } from '@/validations/labelAmounts';

import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';
import { Notice } from '../ui/Notice';

interface LabelSheetProps {
  labels: LabelAmounts<string>;
  initialMultiplier?: string;
  /** Shown above the two fields. */
  header?: ReactNode;
  /** Shown below the two fields. */
  children?: ReactNode;
  describeResult: (amounts: LabelAmounts<number>) => string;
  onApply: (amounts: LabelAmounts<number>) => void;
  onClose: () => void;
}

/** Takes two numbers from a package label and shows what they work out to. */
export function LabelSheet({
  labels,
  initialMultiplier = '',
  header,
  children,
  describeResult,
  onApply,
  onClose,
}: LabelSheetProps): ReactElement {
  const { languageTag } = useFormatter();
  const schema = useMemo(() => createLabelAmountsSchema(languageTag), [languageTag]);
  const { control, handleSubmit, formState } = useZodForm(schema, {
    rate: '',
    multiplier: initialMultiplier,
  });
  const { data: amounts } = schema.safeParse(useWatch({ control }));

  return (
    <EditorSheet
      title="Read it off the label"
      isCompact
      isDirty={formState.isDirty}
      saveLabel="Use this"
      summary={amounts && <Notice icon="calculator" tint="blue" title={describeResult(amounts)} />}
      onClose={onClose}
      onSave={handleSubmit((validAmounts) => {
        onApply(validAmounts);
        onClose();
      })}
    >
      {header}
      <FieldRow>
        <FormTextField
          control={control}
          name="rate"
          label={labels.rate}
          keyboardType="decimal-pad"
        />
        <FormTextField
          control={control}
          name="multiplier"
          label={labels.multiplier}
          keyboardType="decimal-pad"
        />
      </FieldRow>
      {children}
    </EditorSheet>
  );
}
