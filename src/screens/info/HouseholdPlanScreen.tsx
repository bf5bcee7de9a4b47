import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { PlanEditor } from '@/components/info/PlanEditor';
import { PlanSaveStatus } from '@/components/info/PlanSaveStatus';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { DISCARD_CONFIRMATION, useConfirm } from '@/hooks/useConfirm';
import { usePlanAutosave } from '@/hooks/usePlanAutosave';
import { useSubmission } from '@/hooks/useSubmission';

export function HouseholdPlanScreen(): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { body, changeBody, flushEdit, lengthError, writeError } = usePlanAutosave();
  const [isInputFocused, setIsInputFocused] = useState(false);

  const leaving = useSubmission(async () => {
    Keyboard.dismiss();
    const isStored = await flushEdit();
    if (isStored || (await requestConfirmation(DISCARD_CONFIRMATION))) navigation.goBack();
  });

  return (
    <DetailScreen
      title="Household plan"
      isScrollable={false}
      onBack={leaving.submit}
      // The return key of a multiline input inserts a line, so iOS has no key that closes the keyboard.
      action={isInputFocused && <IconButton icon="check" label="Done" onPress={Keyboard.dismiss} />}
      footer={
        <PlanSaveStatus lengthError={lengthError} writeError={writeError} onRetry={flushEdit} />
      }
    >
      <PlanEditor
        body={body}
        isFocused={isInputFocused}
        onChangeBody={changeBody}
        onChangeFocus={setIsInputFocused}
      />
    </DetailScreen>
  );
}
