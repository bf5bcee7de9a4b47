import { useMemo, type ReactElement } from 'react';

import type { BatchDraft } from '@/domain/supplies/supplyChanges';
import { createBatchFields, findLine } from '@/domain/supplies/lines';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useStoreSelector } from '@/hooks/useStore';
import { useSupplyEditorActions } from '@/hooks/useSupplyEditorActions';
import { useZodForm } from '@/hooks/useZodForm';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import { createSupplyEditorSchema, toSupplyFormValues } from '@/validations/supplyEditor';

import { EditorSheet } from '../layout/EditorSheet';
import { TextLink } from '../ui/TextLink';
import { Typography } from '../ui/Typography';
import { AmountFields } from './AmountFields';
import { CategoryField } from './CategoryField';
import { ContributionLine } from './ContributionLine';
import { DetailFields } from './DetailFields';
import { ExpiryField } from './ExpiryField';
import { NameField } from './NameField';
import { UnitChangeNotice } from './UnitChangeNotice';
import { useAmountControls } from './useAmountControls';

interface SupplyEditorProps {
  subject: BatchDraft;
  /** Called with null to close, or with a new batch of the same line for "Add a batch". */
  onChangeSubject: (subject: BatchDraft | null) => void;
  /** Called after a save or a deletion has been committed. */
  onCommit?: () => void;
}

/** Give it `subject.id` as its key, so that another subject starts a new form. */
export function SupplyEditor({
  subject,
  onChangeSubject,
  onCommit,
}: SupplyEditorProps): ReactElement {
  const { id } = subject;
  const isNew = id === undefined;
  const formatter = useFormatter();
  const supplies = useStoreSelector(selectSupplyItems);
  const lineBatches = useMemo(
    () => (isNew ? [] : (findLine(supplies, subject)?.batches ?? [])),
    [isNew, supplies, subject],
  );

  const schema = useMemo(
    () => createSupplyEditorSchema(formatter, [subject, ...supplies]),
    [formatter, subject, supplies],
  );
  const isQuantityBlank = isNew && subject.quantity === 0;
  const form = useZodForm(schema, {
    ...toSupplyFormValues(subject, formatter),
    ...(isQuantityBlank && { quantity: '' }),
  });
  const amountControls = useAmountControls(form, !isNew);
  const { isDirty } = form.formState;
  const addBatch = useDiscardGuard(isDirty, () => onChangeSubject(createBatchFields(subject, 0)));

  const { saveSupply, deleteBatch } = useSupplyEditorActions(subject, () => {
    onChangeSubject(null);
    onCommit?.();
  });

  // With large text, a pinned line would cover the field that is being typed in.
  const isNarrow = useIsNarrowLayout();
  const contributionLine = (
    <ContributionLine
      form={form}
      schema={schema}
      lineBatches={lineBatches}
      editedId={id}
      isPinned={!isNarrow}
    />
  );
  const hasOtherBatches = lineBatches.length > 1;
  return (
    <EditorSheet
      title={isNew ? 'Add a supply' : 'Edit supply'}
      isDirty={isDirty}
      onClose={() => onChangeSubject(null)}
      onSave={form.handleSubmit(saveSupply)}
      summary={!isNarrow && contributionLine}
      deletion={
        isNew
          ? undefined
          : {
              label: 'Delete supply',
              title: hasOtherBatches ? 'Delete this batch?' : 'Delete this supply?',
              message: hasOtherBatches
                ? `Your other batches of “${subject.name}” stay.`
                : `“${subject.name}” will be removed from your supplies.`,
              onDelete: () => deleteBatch(id),
            }
      }
    >
      <NameField
        form={form}
        amountControls={amountControls}
        shouldSuggest={isNew}
        isInitiallyBlank={subject.name === ''}
      />
      <CategoryField form={form} amountControls={amountControls} />
      <AmountFields
        form={form}
        amountControls={amountControls}
        shouldFocus={isQuantityBlank && subject.name !== ''}
      />
      {hasOtherBatches && <UnitChangeNotice form={form} storedUnit={subject.unit} />}
      {isNarrow && contributionLine}
      <ExpiryField form={form} />
      <DetailFields
        form={form}
        isInitiallyExpanded={subject.note !== null || subject.dailyUse !== null}
      />
      {hasOtherBatches && (
        <Typography variant="caption">
          Quantity, expiry, location and note belong to this batch. Other changes apply to all{' '}
          {lineBatches.length} batches.
        </Typography>
      )}
      {!isNew && <TextLink label="Add a batch" icon="add" onPress={addBatch} />}
    </EditorSheet>
  );
}
