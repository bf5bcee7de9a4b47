import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pressable that shows its pressed and disabled states. Its role defaults to `button`. */
export function Touchable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
