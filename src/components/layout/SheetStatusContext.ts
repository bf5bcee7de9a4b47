import { createContext } from 'react';

/** The status of the enclosing sheet, or null outside a sheet. */
export const SheetStatusContext = createContext<'opening' | 'open' | null>(null);
