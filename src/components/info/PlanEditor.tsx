import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { appendPrompt, listUnusedPrompts, type PlanPrompt } from '@/domain/planPrompts';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { radii, spacing } from '@/theme';
import { isBlank } from '@/validations/fields';

import { PlanPrompts } from './PlanPrompts';

interface PlanEditorProps {
  body: string;
  isFocused: boolean;
  onChangeBody: (body: string) => void;
  onChangeFocus: (isFocused: boolean) => void;
}

/**
 * The input fills the space above the keyboard and scrolls by itself, so the platform keeps the
 * caret visible. Inside a scroll view it would grow behind the keyboard instead.
 */
export function PlanEditor({
  body,
  isFocused,
  onChangeBody,
  onChangeFocus,
}: PlanEditorProps): ReactElement {
  const { colors, colorScheme, textStyles } = useDesignTokens();
  const isNarrow = useIsNarrowLayout();
  const inputRef = useRef<TextInput>(null);
  // Set only to move the caret after a prompt; otherwise the platform controls the selection.
  const [forcedSelection, setForcedSelection] = useState<TextInputProps['selection']>();

  function insertPrompt(prompt: PlanPrompt): void {
    const nextBody = appendPrompt(body, prompt);
    onChangeBody(nextBody);
    setForcedSelection({ start: nextBody.length, end: nextBody.length });
    inputRef.current?.focus();
  }

  return (
    <View style={styles.editor}>
      <TextInput
        ref={inputRef}
        aria-label="Your plan"
        placeholder="What will your household do when the power goes out, or if you have to leave? A few lines are enough."
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        multiline
        value={body}
        selection={forcedSelection}
        onSelectionChange={() => setForcedSelection(undefined)}
        onChangeText={(text) => {
          setForcedSelection(undefined);
          onChangeBody(text);
        }}
        onFocus={() => onChangeFocus(true)}
        onBlur={() => onChangeFocus(false)}
        style={[
          styles.input,
          textStyles.body,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: isFocused ? colors.primary : colors.inputBorder,
          },
        ]}
      />
      <PlanPrompts
        prompts={listUnusedPrompts(body)}
        isExpanded={isBlank(body) && !isFocused && !isNarrow}
        onSelect={insertPrompt}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  input: {
    flex: 1,
    padding: spacing.lg,
    // A multiline input on iOS has a default paddingTop that overrides `padding`.
    paddingTop: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    textAlignVertical: 'top',
  },
});
