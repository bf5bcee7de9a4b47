import { printAsync, type FilePrintOptions } from 'expo-print';

import type { PrintingService } from '@/services/documents';

import { hasErrorCode } from './errorCode';

// Only FilePrintOptions declares textZoom, but the native print call reads the same record.
const LAYOUT_OPTIONS = {
  // In points, and read only on iOS, where the default of 0 prints to the paper's edge.
  margins: { top: 40, bottom: 40, left: 0, right: 0 },
  // Android's WebView otherwise multiplies every font size by the system font scale.
  textZoom: 100,
} satisfies FilePrintOptions;

export const printing: PrintingService = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...LAYOUT_OPTIONS });
    } catch (error) {
      // iOS rejects with this code when the user closes the dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
