import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { FieldError } from '@/components/form/FieldError';
import { HouseholdFields } from '@/components/household/HouseholdFields';
import { PackOfferSheet } from '@/components/household/PackOfferSheet';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { createPackItems, listMissingPackItems, listNewMemberLines } from '@/domain/supplies/packs';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { useZodForm } from '@/hooks/useZodForm';
import { selectHousehold } from '@/redux/selectors/recordSelectors';
import { selectSupplyItems } from '@/redux/selectors/supplySelectors';
import { updateHousehold } from '@/redux/thunks/householdThunks';
import { showToast } from '@/services/toasts';
import type { HouseholdMembers } from '@/types/household';
import type { SupplyFields } from '@/types/supplies';
import { createHouseholdFormSchema, toHouseholdFormValues } from '@/validations/household';

export function HouseholdSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const household = useStoreSelector(selectHousehold);
  const supplies = useStoreSelector(selectSupplyItems);
  const form = useZodForm(
    createHouseholdFormSchema(formatter, household.pets),
    toHouseholdFormValues(household, formatter),
  );
  const [offeredItems, setOfferedItems] = useState<SupplyFields[]>([]);

  async function saveMembers(members: HouseholdMembers): Promise<void> {
    await dispatch(updateHousehold(members));
    const memberItems = createPackItems(
      listNewMemberLines(household, members),
      members,
      formatter.unitSystem,
    );
    const missingItems = listMissingPackItems(supplies, memberItems);
    if (missingItems.length > 0) {
      setOfferedItems(missingItems);
      return;
    }
    showToast('Saved');
    navigation.goBack();
  }

  const saving = useSubmission(form.handleSubmit(saveMembers));

  return (
    <DetailScreen
      title="Household"
      isDirty={form.formState.isDirty}
      footer={
        <>
          <FieldError message={saving.errorMessage} />
          <Button label="Save" isBusy={saving.isSubmitting} onPress={saving.submit} />
        </>
      }
    >
      <HouseholdFields control={form.control} formatter={formatter} />
      <Typography variant="caption">
        Starter pack targets follow your household. Targets that you typed stay as they are.
      </Typography>
      {offeredItems.length > 0 && (
        <PackOfferSheet
          title="Saved. Add supplies for them?"
          items={offeredItems}
          onClose={navigation.goBack}
        />
      )}
    </DetailScreen>
  );
}
