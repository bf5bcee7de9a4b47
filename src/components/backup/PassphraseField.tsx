import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '../form/FormTextField';
import { IconButton } from '../ui/IconButton';

/** A masked `FormTextField` with a button that shows what was typed. */
export function PassphraseField<Values extends FieldValues, Output>(
  fieldProps: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      {...fieldProps}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? 'hide' : 'show'}
          label={`${isVisible ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
