import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Destination } from '@/types/navigation';

export function useNavigateTo(): (destination: Destination) => void {
  const navigation = useNavigation();

  return useCallback(
    ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params)),
    [navigation],
  );
}
