import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { colors, textStyles, touchSize, colorScheme } = useDesignTokens();
  const { fontFamily, fontSize } = textStyles.body;

  return (
    <View
      style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.inputBorder }]}
    >
      <Icon name="search" color={colors.textSecondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.6}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { minHeight: touchSize, fontFamily, fontSize, color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color={colors.textSecondary}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, paddingHorizontal: spacing.sm },
});
