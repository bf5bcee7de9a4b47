import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { SheetStatusContext } from '../layout/SheetStatusContext';
import { Typography } from '../ui/Typography';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** Marks the field as invalid but leaves showing the message to the parent. */
  isErrorMessageHidden?: boolean;
  /** A unit shown at the end of the field. */
  suffix?: string;
  /** A control shown at the end of the field. */
  accessory?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  isErrorMessageHidden = false,
  suffix,
  accessory,
  onFocus,
  onBlur,
  autoFocus = false,
  style,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, textStyles, controlHeight, colorScheme } = useDesignTokens();
  const [isFocused, setIsFocused] = useState(false);
  const sheetStatus = useContext(SheetStatusContext);
  // A sheet moves above the keyboard only for its own input component.
  const Input = sheetStatus ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  const { fontFamily, fontSize } = textStyles.body;
  const activeColor = errorMessage ? colors.danger : colors.primary;
  const isHighlighted = isFocused || Boolean(errorMessage);

  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);

  // Native autoFocus would raise the keyboard while the sheet is still off screen.
  const shouldFocus = autoFocus && sheetStatus !== 'opening';
  useEffect(() => {
    if (shouldFocus && !TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
  }, [shouldFocus]);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="label" isSecondary>
          {label}
        </Typography>
      )}
      <View
        style={[
          styles.box,
          { minHeight: controlHeight, backgroundColor: colors.surface },
          isHighlighted
            ? [styles.highlighted, { borderColor: activeColor }]
            : { borderColor: colors.inputBorder },
        ]}
      >
        <Input
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={colorScheme}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          {...inputProps}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, color: colors.text },
          ]}
        />
        {suffix ? (
          <Typography variant="caption" style={styles.suffix}>
            {suffix}
          </Typography>
        ) : null}
        {accessory}
      </View>
      {!isErrorMessageHidden && <FieldError message={errorMessage} />}
      {hint && !errorMessage ? <Typography variant="caption">{hint}</Typography> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  // Border plus padding is 2 in both states, so focusing does not move the text.
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    padding: 1,
  },
  highlighted: { borderWidth: 2, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: spacing.md },
});
