import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Identified } from '@/types/primitives';

/** Leaves a detail screen once the `row` that it shows no longer exists. */
export function useGoBackWhenDeleted(row: Identified | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!row && isFocused) navigation.goBack();
  }, [row, isFocused, navigation]);
}
