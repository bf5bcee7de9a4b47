import { printAsync } from 'expo-print';

import type { PrintingService } from '@/services/documents';

import { hasErrorCode } from './errorCode';

export const printing: PrintingService = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects with this code when the user closes the dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
