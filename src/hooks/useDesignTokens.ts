import { createContext, useContext } from 'react';

import { lightTokens, type DesignTokens } from '@/theme';

export const DesignTokensContext = createContext<DesignTokens>(lightTokens);

export function useDesignTokens(): DesignTokens {
  return useContext(DesignTokensContext);
}
