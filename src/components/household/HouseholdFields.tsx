import type { ReactElement } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import type { Formatter } from '@/domain/formatter';
import { MAX_MEMBER_COUNT } from '@/domain/limits';
import { PET_TYPES, type HouseholdMembers } from '@/types/household';
import type { HouseholdFormValues } from '@/validations/household';

import { CountStepper } from '../form/CountStepper';
import { CardList } from '../ui/CardList';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { DailyNeedsPanel } from './DailyNeedsPanel';
import { PET_LABELS, PetRow } from './PetRow';

const PEOPLE = [
  { name: 'adults', title: 'Adults', icon: 'person', min: 1 },
  { name: 'children', title: 'Children', icon: 'child', min: 0 },
] as const;

/** The window width, at normal text size, that fits an icon beside "Children" and its stepper. */
const MIN_ICON_WIDTH = 340;

interface HouseholdFieldsProps {
  control: Control<HouseholdFormValues, unknown, HouseholdMembers>;
  formatter: Formatter;
}

export function HouseholdFields({ control, formatter }: HouseholdFieldsProps): ReactElement {
  const { fields: pets, append, remove } = useFieldArray({ control, name: 'pets' });
  const { width, fontScale } = useWindowDimensions();
  const canFitIcon = width / fontScale >= MIN_ICON_WIDTH;

  return (
    <>
      <CardList>
        {PEOPLE.map(({ name, title, icon, min }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <ListRow
                title={title}
                leading={canFitIcon && <IconCircle icon={icon} />}
                isActionWide
                action={
                  <CountStepper
                    noun={name}
                    value={field.value}
                    min={min}
                    max={MAX_MEMBER_COUNT}
                    onChange={field.onChange}
                  />
                }
              />
            )}
          />
        ))}
      </CardList>

      <SectionHeading title="Pets" />
      {pets.length > 0 && (
        <CardList>
          {pets.map((pet, index) => (
            <PetRow
              key={pet.id}
              control={control}
              index={index}
              type={pet.type}
              weightUnit={formatter.unitSystem === 'us' ? 'lb' : 'kg'}
              onRemove={() => remove(index)}
            />
          ))}
        </CardList>
      )}
      <ChipRow>
        {PET_TYPES.map((type) => (
          <Chip
            key={type}
            icon="add"
            label={PET_LABELS[type]}
            accessibilityLabel={`Add ${PET_LABELS[type].toLowerCase()}`}
            isDisabled={pets.filter((pet) => pet.type === type).length >= MAX_MEMBER_COUNT}
            onPress={() => append({ type, weight: '' }, { shouldFocus: false })}
          />
        ))}
      </ChipRow>

      <DailyNeedsPanel control={control} formatter={formatter} />
    </>
  );
}
