import { useState, type ReactElement } from 'react';

import { DEFAULT_UNIT } from '@/content/units';
import { listNameSuggestions, type NameSuggestion } from '@/domain/supplies/nameSuggestions';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import type { SupplyFields } from '@/types/supplies';
import { toSupplyFormValues } from '@/validations/supplyEditor';

import { FormTextField } from '../form/FormTextField';
import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { fillFields, type SupplyForm } from './supplyForm';
import type { AmountControls } from './useAmountControls';

const PRODUCT_FIELD_NAMES = ['category', 'unit', 'litersPerUnit', 'kcalPerUnit'] as const;

interface NameFieldProps {
  form: SupplyForm;
  amountControls: AmountControls;
  shouldSuggest: boolean;
  /** True when the editor opened without a name. */
  isInitiallyBlank: boolean;
}

/** The name, with suggestions that fill in the other fields. */
export function NameField({
  form,
  amountControls,
  shouldSuggest,
  isInitiallyBlank,
}: NameFieldProps): ReactElement {
  const formatter = useFormatter();
  const supplies = useStoreSelector(selectSupplyItems);
  const [query, setQuery] = useState('');
  const suggestions = shouldSuggest ? listNameSuggestions(query, supplies, formatter) : [];

  function fillProductFields(fields: SupplyFields): void {
    const { category, unit, litersPerUnit, kcalPerUnit } = toSupplyFormValues(fields, formatter);
    fillFields(form, { category, unit, litersPerUnit, kcalPerUnit });
  }

  function focusQuantity(): void {
    setQuery('');
    form.setFocus('quantity');
  }

  function applySuggestion({ fields }: NameSuggestion): void {
    // A quantity in another chosen unit would change its meaning: 500 g would become 500 kg.
    const { unit } = form.getValues();
    amountControls.suggestQuantity(formatter.formatInput(fields.quantity), {
      canKeepEntered: unit === fields.unit || unit === DEFAULT_UNIT,
    });
    fillProductFields(fields);
    fillFields(form, { name: fields.name });
    focusQuantity();
  }

  // Otherwise a fully typed "Flashlight" would be saved in the default category.
  function applyExactMatch(): void {
    const [suggestion] = suggestions;
    const isUntouched =
      form.getValues('quantity') === '' &&
      PRODUCT_FIELD_NAMES.every(
        (name) => form.getValues(name) === form.formState.defaultValues?.[name],
      );
    if (suggestion?.isExactMatch && isInitiallyBlank && isUntouched)
      fillProductFields(suggestion.fields);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Water, rice, batteries…"
        autoFocus={isInitiallyBlank}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setQuery}
        onBlur={applyExactMatch}
        onSubmitEditing={() => {
          applyExactMatch();
          focusQuantity();
        }}
      />
      {suggestions.length > 0 && (
        <CardList>
          {suggestions.map((suggestion) => (
            <ListRow
              key={suggestion.key}
              title={suggestion.fields.name}
              subtitle={suggestion.description}
              leading={
                <IconCircle {...CATEGORY_APPEARANCE[suggestion.fields.category]} size={32} />
              }
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
