import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export const SECOND_TAP_TIMEOUT_MS = 300;

interface TapToClose {
  isClosing: boolean;
  requestClose: () => void;
}

/**
 * For a screen that any tap closes. It ignores taps for `SECOND_TAP_TIMEOUT_MS` after opening and
 * stays mounted for as long after `requestClose`, so that the second tap of a double tap neither
 * closes it nor presses a control of the previous screen.
 */
export function useTapToClose(): TapToClose {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'opening' | 'open' | 'closing'>('opening');

  useEffect(() => {
    if (phase === 'open') return;
    const timer = setTimeout(() => {
      if (phase === 'opening') setPhase('open');
      else navigation.goBack();
    }, SECOND_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase, navigation]);

  function requestClose(): void {
    if (phase === 'open') setPhase('closing');
  }

  return { isClosing: phase === 'closing', requestClose };
}
