import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DesignTokensContext } from '@/hooks/useDesignTokens';
import { useServices } from '@/hooks/useServices';
import { darkTokens, lightTokens } from '@/theme';

export function SystemThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const tokens = useColorScheme() === 'dark' ? darkTokens : lightTokens;
  const { systemUi } = useServices();

  // Android keeps the root background across launches, including Outage Mode's after a kill.
  // A layout effect runs before Outage Mode's own effect, which can then override the color.
  useLayoutEffect(() => {
    // Every screen draws its own background, so a failure has no lasting effect.
    systemUi.setRootBackground(tokens.colors.background).catch(() => undefined);
  }, [systemUi, tokens]);

  return (
    <DesignTokensContext value={tokens}>
      <StatusBar style="auto" />
      {children}
    </DesignTokensContext>
  );
}
