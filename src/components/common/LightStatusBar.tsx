import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Light status bar content while this screen has focus, for a dark top edge. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
