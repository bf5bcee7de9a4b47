import { useState, type ReactElement } from 'react';

import { createCatalogFields, searchCatalog } from '@/domain/supplies/catalogItems';
import { describeCatalogEntry } from '@/domain/supplies/catalogText';
import { useFormatter } from '@/hooks/useFormatter';
import type { CatalogEntry } from '@/types/content';
import { toSupplyFormValues } from '@/validations/supplyFormValues';

import { FormTextField } from '../form/FormTextField';
import { CATEGORY_APPEARANCE } from '../supplies/categoryAppearance';
import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { fillFields, type SupplyForm } from './supplyForm';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

interface NameFieldProps {
  form: SupplyForm;
  shouldSuggest: boolean;
  shouldFocus: boolean;
}

/** The name, with catalog entries that fill in the other fields. */
export function NameField({ form, shouldSuggest, shouldFocus }: NameFieldProps): ReactElement {
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const suggestions =
    shouldSuggest && query.trim().length >= MIN_QUERY_LENGTH
      ? searchCatalog(query).slice(0, MAX_SUGGESTION_COUNT)
      : [];

  function applyEntry(entry: CatalogEntry): void {
    const values = toSupplyFormValues(
      createCatalogFields(entry, entry.packageQty, formatter.unitSystem),
      formatter,
    );
    const { name, category, unit, litersPerUnit, kcalPerUnit } = values;
    fillFields(form, {
      name,
      category,
      unit,
      litersPerUnit,
      kcalPerUnit,
      quantity: form.getValues('quantity') || values.quantity,
    });
    setQuery('');
    form.setFocus('quantity');
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Bottled water, rice, batteries…"
        autoFocus={shouldFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setQuery}
        onSubmitEditing={() => {
          setQuery('');
          form.setFocus('quantity');
        }}
      />
      {suggestions.length > 0 && (
        <CardList>
          {suggestions.map((entry) => (
            <ListRow
              key={entry.key}
              title={entry.name}
              subtitle={describeCatalogEntry(entry, formatter)}
              leading={<IconCircle {...CATEGORY_APPEARANCE[entry.category]} size={32} />}
              onPress={() => applyEntry(entry)}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
