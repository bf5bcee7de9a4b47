import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/hooks/useDesignTokens';
import { radii } from '@/theme';

import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  shape?: 'circle' | 'square';
  color?: string;
}

/** The indicator of a checkbox or a radio option. The row around it is the control. */
export function CheckMark({ isChecked, shape = 'circle', color }: CheckMarkProps): ReactElement {
  const { colors } = useDesignTokens();
  const fillColor = color ?? colors.primary;

  return (
    <View
      style={[
        styles.mark,
        { borderRadius: shape === 'circle' ? radii.pill : radii.badge },
        isChecked
          ? { backgroundColor: fillColor, borderColor: fillColor }
          : { borderColor: colors.controlOutline },
      ]}
    >
      {isChecked && <Icon name="check" color={colors.onPrimary} size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 26, height: 26, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
