import { printAsync } from 'expo-print';

import type { PrintingService } from '@/services/documents';

import { hasErrorCode } from './errorCode';

/** In points, and read only on iOS, where the default of 0 prints to the paper's edge. */
const PAGE_MARGINS = { top: 40, bottom: 40, left: 0, right: 0 };

export const printing: PrintingService = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: PAGE_MARGINS });
    } catch (error) {
      // iOS rejects with this code when the user closes the dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
