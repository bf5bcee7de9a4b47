import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DesignTokensContext } from '@/hooks/useDesignTokens';
import { darkTokens, lightTokens } from '@/theme';

export function SystemThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const tokens = useColorScheme() === 'dark' ? darkTokens : lightTokens;

  return (
    <DesignTokensContext value={tokens}>
      <StatusBar style="auto" />
      {children}
    </DesignTokensContext>
  );
}
