import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { getSizeLabel } from '@/domain/supplies/containerSize';
import { getCaloriesLabel } from '@/domain/supplies/labelAmounts';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreSelector } from '@/hooks/useStore';
import { selectStorageLocations } from '@/redux/selectors/supplyListSelectors';

import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { fillFields, type SupplyForm } from './supplyForm';

const MAX_LOCATION_CHIP_COUNT = 8;

interface DetailFieldsProps {
  form: SupplyForm;
  isInitiallyExpanded: boolean;
}

/** The optional fields. They stay visible while one of them has an error. */
export function DetailFields({ form, isInitiallyExpanded }: DetailFieldsProps): ReactElement {
  const { control } = form;
  const { colors } = useDesignTokens();
  const { unitSystem } = useFormatter();
  const locations = useStoreSelector(selectStorageLocations).slice(0, MAX_LOCATION_CHIP_COUNT);
  const [category, unit] = useWatch({ control, name: ['category', 'unit'] });
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  const otherFactor = category === 'water' ? 'kcalPerUnit' : 'litersPerUnit';
  const hasError = (
    [otherFactor, 'targetQty', 'dailyUse', 'storageLocation', 'note'] as const
  ).some((name) => errors[name]);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <>
      <ListRow
        title="Target, daily use, location and note"
        titleColor={colors.primary}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} color={colors.primary} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <FieldRow>
            <FormTextField
              control={control}
              name="targetQty"
              label="Target"
              hint="How much to keep"
              keyboardType="decimal-pad"
            />
            <FormTextField
              control={control}
              name="dailyUse"
              label="Used each day"
              hint="Medicine, formula, pet food"
              keyboardType="decimal-pad"
            />
          </FieldRow>
          {category === 'water' && (
            <FormTextField
              control={control}
              name="kcalPerUnit"
              label={getCaloriesLabel(unit)}
              hint="For drinks such as juice"
              keyboardType="decimal-pad"
            />
          )}
          {category === 'food' && (
            <FormTextField
              control={control}
              name="litersPerUnit"
              label={getSizeLabel(unitSystem)}
              hint="For drinks, which also count as water"
              keyboardType="decimal-pad"
            />
          )}
          <FormTextField
            control={control}
            name="storageLocation"
            label="Storage location"
            placeholder="Pantry"
          />
          {locations.length > 0 && (
            <ChipRow isScrollable>
              {locations.map((storageLocation) => (
                <Chip
                  key={storageLocation}
                  icon="location"
                  label={storageLocation}
                  onPress={() => fillFields(form, { storageLocation })}
                />
              ))}
            </ChipRow>
          )}
          <FormTextField control={control} name="note" label="Note" multiline />
        </>
      )}
    </>
  );
}
